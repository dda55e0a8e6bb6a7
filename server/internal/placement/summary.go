package placement

import (
	"context"
	"fmt"
	"strings"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

type summaryInput struct {
	SkillScores map[contract.Skill]int `json:"skillScores"`
	Items       []summaryItem          `json:"items"`
}

type summaryItem struct {
	Level          int                   `json:"level"`
	Skill          contract.Skill        `json:"skill"`
	Type           contract.ExerciseType `json:"type"`
	AudioText      string                `json:"audioText,omitempty"`
	Text           string                `json:"text,omitempty"`
	ExpectedAnswer string                `json:"expectedAnswer,omitempty"`
	LearnerAnswer  string                `json:"learnerAnswer,omitempty"`
	IsSkipped      bool                  `json:"skipped,omitempty"`
	Score          int                   `json:"score"`
	Comment        string                `json:"comment,omitempty"`
}

type summaryReply struct {
	Strengths  []string `json:"strengths" validate:"min=1,max=3,dive,required,max=400"`
	Weaknesses []string `json:"weaknesses" validate:"min=1,max=3,dive,required,max=400"`
}

// summarizeAnswers asks the model for strengths and weaknesses. The model decides no number.
func (s *Service) summarizeAnswers(ctx context.Context, student *model.User, report *abilityReport, items []answeredItem) (summaryReply, error) {
	input := summaryInput{
		SkillScores: map[contract.Skill]int{
			contract.SkillListen: report.ListenScore, contract.SkillRead: report.ReadScore, contract.SkillWrite: report.WriteScore,
		},
		Items: database.MapRows(items, describeItem),
	}
	if report.SpeakScore != nil {
		input.SkillScores[contract.SkillSpeak] = *report.SpeakScore
	}
	request := ai.Request{Prompt: "placement-report", Learner: ai.NewLearner(student), Input: input}
	request.Learner.Level = report.Level
	return aiquota.Run(ctx, s.quota, student, func(ctx context.Context) (summaryReply, error) {
		return ai.Complete[summaryReply](ctx, s.client, request, nil)
	})
}

func describeItem(item answeredItem) summaryItem {
	content, response := item.content, item.answer.Response
	described := summaryItem{
		Level: content.Level, Skill: content.Skill, Type: content.Type, AudioText: content.AudioText, Text: content.ReferenceText,
		LearnerAnswer: response.Text, IsSkipped: response.Skipped != "", Score: model.FromNullable(item.answer.AutoScore),
	}
	switch content.Type {
	case contract.ExerciseTypeChoice:
		described.ExpectedAnswer = content.Options[*content.Answer.OptionIndex]
		if response.OptionIndex != nil {
			described.LearnerAnswer = content.Options[*response.OptionIndex]
		}
	case contract.ExerciseTypeOrder:
		described.ExpectedAnswer = strings.Join(content.Answer.Orders[0], " / ")
		described.LearnerAnswer = strings.Join(response.Words, " / ")
	case contract.ExerciseTypeMatch:
		rightTiles := database.MapRows(content.Pairs, func(pair contract.Pair) string { return pair.Right })
		described.ExpectedAnswer = describeMatches(content.Pairs, rightTiles)
		described.LearnerAnswer = describeMatches(content.Pairs, response.Matches)
	}
	if feedback := item.answer.Feedback; feedback != nil {
		described.Comment = feedback.Comment + describePronunciation(feedback.Speech)
	}
	return described
}

func describeMatches(pairs []contract.Pair, rightTiles []string) string {
	var matches []string
	for index, right := range rightTiles {
		matches = append(matches, pairs[index].Left+pairs[index].LeftPicture+" = "+right)
	}
	return strings.Join(matches, "; ")
}

// describePronunciation lists the syllables that the speech engine missed or heard differently.
func describePronunciation(result *contract.SpeechResult) string {
	if result == nil {
		return ""
	}
	var problems []string
	for _, syllable := range result.Syllables {
		expected := fmt.Sprintf("%s%s%d", syllable.Initial, syllable.Final, syllable.Tone)
		heard := fmt.Sprintf("%s%s%d", syllable.HeardInitial, syllable.HeardFinal, syllable.HeardTone)
		if syllable.Skipped {
			problems = append(problems, syllable.Hanzi+" was not read")
		} else if heard != expected {
			problems = append(problems, fmt.Sprintf("%s %s sounded like %s", syllable.Hanzi, expected, heard))
		}
	}
	return strings.Join(problems, "; ")
}
