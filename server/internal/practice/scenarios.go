package practice

import "tongzhuo/server/internal/contract"

// customScenarioPicture illustrates a situation that the learner wrote.
const customScenarioPicture = "speech-balloon"

// scenario is a built-in dialogue. The model adapts situation to the learner's level and language.
type scenario struct {
	situation string
	picture   string
}

var scenarios = map[contract.PracticeScenario]scenario{
	contract.PracticeScenarioIntroductions: {"Meeting a new classmate or neighbour for the first time", "waving-hand"},
	contract.PracticeScenarioRestaurant:    {"Ordering a meal in a restaurant", "steaming-bowl"},
	contract.PracticeScenarioShopping:      {"Buying fruit or clothes at a market", "shopping-bags"},
	contract.PracticeScenarioDirections:    {"Asking a passer-by for directions", "world-map"},
	contract.PracticeScenarioTaxi:          {"Taking a taxi across the city", "taxi"},
	contract.PracticeScenarioTrain:         {"Buying or changing a ticket at a railway station", "high-speed-train"},
	contract.PracticeScenarioHotel:         {"Checking in at a hotel", "hotel"},
	contract.PracticeScenarioDoctor:        {"Describing a minor illness to a doctor", "health-worker"},
	contract.PracticeScenarioWeekend:       {"Making weekend plans with a friend", "popcorn"},
	contract.PracticeScenarioClassroom:     {"Asking a teacher for help after class", "school"},
	contract.PracticeScenarioApartment:     {"Viewing an apartment with its landlord", "key"},
	contract.PracticeScenarioInterview:     {"An interview for a job or an internship", "briefcase"},
}

// topics vary the model's input, which would otherwise be nearly the same in every round.
var topics = []string{
	"family", "food and drink", "school and study", "work", "shopping", "travel", "weather and seasons", "health",
	"hobbies", "sport", "home", "the city", "friends", "festivals", "nature", "technology", "feelings", "daily routine",
}
