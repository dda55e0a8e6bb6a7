package seed

import (
	"fmt"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

// The test logins.
const (
	teacherEmail  = "teacher@example.com"
	studentEmail  = "student@example.com"
	newcomerEmail = "newcomer@example.com"
	password      = "tongzhuo-dev"
)

var studentNames = []string{
	"Amara Okafor", "Diego Ramírez", "Hana Sato", "Lucas Moreau", "Minh Nguyễn", "Sofia Rossi",
	"Omar Haddad", "Elena Petrova", "Jonas Weber", "Priya Nair", "Kim Ji-woo", "Mateus Silva",
	"Niran Chaiyasit", "Ayu Lestari", "Noah Williams", "Zeynep Kaya", "Freya Lindqvist", "Tomás Novák",
	"Leila Rahimi", "Ethan Clarke", "Chloé Dubois", "Kwame Mensah", "Isabella Fernández-Whitaker", "Yusuf Demir",
}

// DescribeLogins returns the text that the dev entry prints at start.
func DescribeLogins() string {
	return fmt.Sprintf("Test logins, password %s:\n  %-22s teacher\n  %-22s student in the teacher's class\n  %-22s student with no class\n",
		password, teacherEmail, studentEmail, newcomerEmail)
}

func seedSchool(s *seeder) {
	s.setClock(-45 * day)
	s.teacher = s.signUp(teacherEmail, "Wang Laoshi", contract.RoleTeacher)
	requireValue(s.Services.Classes.CreateClass(s.ctx, s.teacher, contract.ClassInput{Name: "HSK 3 evening group"}))
	s.setClock(-44 * day)
	s.class = requireValue(s.Services.Classes.CreateClass(s.ctx, s.teacher, contract.ClassInput{Name: "Chinese 2B"}))
	for index, name := range studentNames {
		email := fmt.Sprintf("student%d@example.com", index+1)
		if index == 0 {
			email = studentEmail
		}
		student := s.signUp(email, name, contract.RoleStudent)
		requireValue(s.Services.Classes.JoinClass(s.ctx, student, s.class.JoinCode))
		s.students = append(s.students, student)
	}
	s.setClock(0)
	s.signUp(newcomerEmail, "Sam Taylor", contract.RoleStudent)
}

func (s *seeder) signUp(email, name string, role contract.Role) *model.User {
	session := requireValue(s.Services.Accounts.SignUp(s.ctx, "seed", contract.SignUpRequest{
		Email: email, Password: password, DisplayName: name, Role: role, UILanguage: contract.LanguageEn,
	}))
	var user model.User
	checkError(s.DB.Take(&user, "id = ?", session.Profile.ID).Error)
	return &user
}
