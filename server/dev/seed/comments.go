package seed

func seedSavedComments(s *seeder) {
	for _, text := range []string{"很好！Keep it up.", "Time words come before the verb.", "Listen to the model once more, and copy its tones."} {
		requireValue(s.Services.Insights.SaveComment(s.ctx, s.teacher, text))
	}
}
