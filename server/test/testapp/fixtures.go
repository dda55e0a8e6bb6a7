package testapp

import (
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
)

// Password is the password of every account that a fixture creates.
const Password = "correct horse"

// CreateTeacher signs a new teacher up.
func (a *App) CreateTeacher() *Client { return a.CreateUser(contract.RoleTeacher, "Teacher") }

// CreateStudent signs a new student up.
func (a *App) CreateStudent() *Client { return a.CreateUser(contract.RoleStudent, "Student") }

// CreateUser signs a new account up.
func (a *App) CreateUser(role contract.Role, displayName string) *Client {
	a.t.Helper()
	session := Call[contract.Session](a.NewAnonymous(), "POST", "/auth/signup", contract.SignUpRequest{
		Email: uuid.NewString() + "@example.com", Password: Password, DisplayName: displayName, Role: role, UILanguage: contract.LanguageEn,
	})
	return &Client{Profile: session.Profile, Token: session.Token, app: a}
}

var resetCodePattern = regexp.MustCompile(`(?m)^\d{8}$`)

// RequestResetCode asks for a password reset and returns the code that was mailed to email.
func (a *App) RequestResetCode(email string) string {
	a.t.Helper()
	a.NewAnonymous().Send("POST", "/auth/password-reset", contract.PasswordResetRequest{Email: email}).RequireSuccess()
	a.Services.PasswordResets.WaitForDeliveries()
	messages := a.Mailbox.ListMessages(email)
	require.NotEmpty(a.t, messages)
	return resetCodePattern.FindString(messages[len(messages)-1].Body)
}

// CreateClass creates a class that this teacher owns.
func (c *Client) CreateClass() contract.Class {
	return Call[contract.Class](c, "POST", "/classes", contract.ClassInput{Name: "Chinese 2B"})
}

// JoinClass puts this student in class.
func (c *Client) JoinClass(class contract.Class) {
	c.Send("POST", "/classes/join", contract.JoinRequest{Code: class.JoinCode}).RequireSuccess()
}

// CreateExercise adds content to this teacher's Library.
func (c *Client) CreateExercise(content contract.ExerciseContent) contract.Exercise {
	return Call[contract.Exercise](c, "POST", "/exercises", content)
}

// CreateDraft creates a draft that is due in a day.
func (c *Client) CreateDraft(class contract.Class, contents ...contract.ExerciseContent) contract.AssignmentDetail {
	input := contract.AssignmentInput{ClassID: class.ID, Title: "Lesson 1", DueAt: c.app.Now().Add(24 * time.Hour), ExerciseIds: []uuid.UUID{}}
	for _, content := range contents {
		input.ExerciseIds = append(input.ExerciseIds, c.CreateExercise(content).ID)
	}
	return Call[contract.AssignmentDetail](c, "POST", "/assignments", input)
}

// Publish publishes an assignment that is due in a day.
func (c *Client) Publish(class contract.Class, contents ...contract.ExerciseContent) contract.AssignmentDetail {
	return Call[contract.AssignmentDetail](c, "POST", "/assignments/"+c.CreateDraft(class, contents...).Assignment.ID.String()+"/publish", nil)
}

// StartSubmission starts this student's attempt.
func (c *Client) StartSubmission(assignmentID uuid.UUID) contract.Submission {
	return Call[contract.Submission](c, "POST", "/submissions", contract.SubmissionStart{ID: uuid.New(), AssignmentID: assignmentID})
}

// SendAnswer saves an answer under a new id and returns the reply, whether or not it is a success.
func (c *Client) SendAnswer(submissionID, exerciseID uuid.UUID, response contract.AnswerResponse) Response {
	return c.Send("PUT", "/answers/"+uuid.NewString(), contract.AnswerInput{SubmissionID: submissionID, ExerciseID: exerciseID, Response: response})
}

// Submit hands an attempt in.
func (c *Client) Submit(submissionID uuid.UUID) contract.SubmissionDetail {
	return Call[contract.SubmissionDetail](c, "POST", "/submissions/"+submissionID.String()+"/submit", contract.SubmitRequest{})
}

// GetSubmission loads a submission.
func (c *Client) GetSubmission(submissionID uuid.UUID) contract.SubmissionDetail {
	return Call[contract.SubmissionDetail](c, "GET", "/submissions/"+submissionID.String(), nil)
}

// HandIn starts an attempt, gives responses to the first exercises in order, and submits.
func (c *Client) HandIn(assignment contract.AssignmentDetail, responses ...contract.AnswerResponse) contract.SubmissionDetail {
	submission := c.StartSubmission(assignment.Assignment.ID)
	for index, response := range responses {
		c.SendAnswer(submission.ID, assignment.ExerciseIds[index], response).RequireSuccess()
	}
	return c.Submit(submission.ID)
}

// UploadFile stores data as this user's file.
func (c *Client) UploadFile(kind contract.FileKind, data []byte) contract.StoredFile {
	return Call[contract.StoredFile](c, "PUT", "/files/"+uuid.NewString(), Form{Fields: map[string]string{"kind": string(kind)}, File: data})
}

// Homework is a teacher, a class with one student, and one published assignment.
type Homework struct {
	contract.AssignmentDetail
	Teacher, Student *Client
	Class            contract.Class
}

// CreateHomework publishes contents to a new class.
func (a *App) CreateHomework(contents ...contract.ExerciseContent) Homework {
	homework := Homework{Teacher: a.CreateTeacher(), Student: a.CreateStudent()}
	homework.Class = homework.Teacher.CreateClass()
	homework.Student.JoinClass(homework.Class)
	homework.AssignmentDetail = homework.Teacher.Publish(homework.Class, contents...)
	return homework
}

// HandIn hands the student's responses in.
func (h Homework) HandIn(responses ...contract.AnswerResponse) contract.SubmissionDetail {
	return h.Student.HandIn(h.AssignmentDetail, responses...)
}
