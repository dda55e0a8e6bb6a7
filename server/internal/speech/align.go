package speech

import (
	"math"

	"tongzhuo/server/internal/speech/nn"
	"tongzhuo/server/internal/speech/phoneme"
)

// Path costs, in nats.
const (
	pauseCost = 2
	// Filler absorbs speech that is not in the reference, such as a repeated word. Its entry cost
	// keeps a mispronounced syllable aligned.
	fillerEntryCost = 25
	fillerFrameCost = 2.5
	firstSkipCost   = 30
	furtherSkipCost = 15
	// Stopping early costs less per unread syllable than a skip. Otherwise a jump ahead would be
	// nearly free in an unfinished reading, and its last sounds would match some later word.
	stopCost           = 55
	unreadSyllableCost = 5
	// A state costs more to enter than to stay in, so that a syllable that is absent is skipped
	// and one that is slow and wrong is not.
	maxStateFrameCost = 8
	maxStayCost       = 4

	// searchRadius is how many syllables around the best hypothesis stay active, which makes
	// alignment linear in duration.
	searchRadius = 60
)

// segment is the position of one syllable in acoustic frames. It is empty if it was skipped.
type segment struct {
	start, finalStart int
	// finalEnd is before end only with an erhua suffix.
	finalEnd, end int
}

func (s segment) isSkipped() bool { return s.start == s.end }

type alignment struct {
	segments []segment
	// fillerFrames lists the frames of speech that belong to no syllable.
	fillerFrames []int
}

// alignmentGraph lists the nodes of each syllable in turn: silence, filler, then its HMM states.
// A last group holds only the silence and filler after the reference.
type alignmentGraph struct {
	states      []int
	groups      []int // The syllable index of each node.
	groupStarts []int // The first node of each group, then the node count.
}

const (
	fillerOffset     = 1
	firstStateOffset = 2
)

func buildAlignmentGraph(syllables []syllable) alignmentGraph {
	var graph alignmentGraph
	for index := range len(syllables) + 1 {
		graph.groupStarts = append(graph.groupStarts, len(graph.states))
		graph.states = append(graph.states, phoneme.SilenceState, phoneme.SilenceState)
		if index < len(syllables) {
			graph.states = append(graph.states, syllables[index].listStates()...)
		}
		for len(graph.groups) < len(graph.states) {
			graph.groups = append(graph.groups, index)
		}
	}
	graph.groupStarts = append(graph.groupStarts, len(graph.states))
	return graph
}

// hypothesis is a path's score and the node that it was in one frame earlier.
type hypothesis struct {
	score float64
	node  int
}

var noHypothesis = hypothesis{score: math.Inf(-1)}

func (h hypothesis) subtract(cost float64) hypothesis { return hypothesis{h.score - cost, h.node} }

func chooseBetter(first, second hypothesis) hypothesis {
	if second.score > first.score {
		return second
	}
	return first
}

// beam holds the hypotheses of one frame, for the nodes from firstNode on.
type beam struct {
	firstNode    int
	scores       []float64
	backpointers []int16
}

func (b *beam) getHypothesis(node int) hypothesis {
	if node < b.firstNode || node >= b.firstNode+len(b.scores) {
		return noHypothesis
	}
	return hypothesis{b.scores[node-b.firstNode], node}
}

// align finds the Viterbi path through the syllables, allowing pauses, filler and skips.
func align(stateScores nn.Matrix, syllables []syllable) alignment {
	graph := buildAlignmentGraph(syllables)
	beams := make([]beam, stateScores.RowCount)
	previous, bestNode := beam{scores: []float64{0}}, 0
	var spareScores []float64
	for frame := range beams {
		current := beam{scores: spareScores[:0]}
		bestNode = graph.advance(&current, &previous, graph.groups[bestNode], stateScores.GetRow(frame))
		beams[frame] = beam{firstNode: current.firstNode, backpointers: current.backpointers}
		previous, spareScores = current, previous.scores
	}
	path := make([]int, len(beams))
	for frame, node := len(beams)-1, graph.findEnd(&previous).node; frame >= 0; frame-- {
		path[frame] = node
		node = int(beams[frame].backpointers[node-beams[frame].firstNode])
	}
	return graph.convertPath(path, syllables, stateScores)
}

// findEnd returns the best hypothesis of the last frame, which may leave syllables unread.
func (g alignmentGraph) findEnd(last *beam) hypothesis {
	entry, skip, stop := noHypothesis, noHypothesis, noHypothesis
	for group := range len(g.groupStarts) - 1 {
		entry, skip = g.enterSyllable(last, group, skip)
		stop = chooseBetter(stop.subtract(unreadSyllableCost), entry.subtract(stopCost))
	}
	return chooseBetter(entry, stop)
}

// enterSyllable returns the best way into the group's syllable and the best way past it, given
// the best way past the syllable before it.
func (g alignmentGraph) enterSyllable(previous *beam, group int, skip hypothesis) (entry, nextSkip hypothesis) {
	silence := g.groupStarts[group]
	direct := chooseBetter(previous.getHypothesis(silence-1), previous.getHypothesis(silence))
	direct = chooseBetter(direct, previous.getHypothesis(silence+fillerOffset))
	return chooseBetter(direct, skip), chooseBetter(direct.subtract(firstSkipCost), skip.subtract(furtherSkipCost))
}

// advance fills current from previous for the groups around centerGroup and returns its best node.
func (g alignmentGraph) advance(current, previous *beam, centerGroup int, stateScores []float32) int {
	firstGroup, endGroup := max(centerGroup-searchRadius, 0), min(centerGroup+searchRadius, len(g.groupStarts)-1)
	current.firstNode = g.groupStarts[firstGroup]
	current.backpointers = make([]int16, 0, g.groupStarts[endGroup]-current.firstNode)
	best := noHypothesis
	appendNode := func(source hypothesis) {
		best = chooseBetter(best, hypothesis{source.score, current.firstNode + len(current.scores)})
		current.scores = append(current.scores, source.score)
		current.backpointers = append(current.backpointers, int16(source.node))
	}
	var entry hypothesis
	skip := noHypothesis
	for group := firstGroup; group < endGroup; group++ {
		first := g.groupStarts[group]
		exit := previous.getHypothesis(first - 1)
		silence, filler := previous.getHypothesis(first), previous.getHypothesis(first+fillerOffset)
		appendNode(chooseBetter(chooseBetter(silence, filler), exit.subtract(pauseCost)).subtract(-float64(stateScores[phoneme.SilenceState])))
		appendNode(chooseBetter(filler, chooseBetter(silence, exit).subtract(fillerEntryCost)).subtract(fillerFrameCost))
		entry, skip = g.enterSyllable(previous, group, skip)
		for node := first + firstStateOffset; node < g.groupStarts[group+1]; node++ {
			stay, cost := previous.getHypothesis(node), -float64(stateScores[g.states[node]])
			appendNode(chooseBetter(stay.subtract(min(cost, maxStayCost)), entry.subtract(min(cost, maxStateFrameCost))))
			entry = stay
		}
	}
	return best.node
}

func (g alignmentGraph) convertPath(path []int, syllables []syllable, stateScores nn.Matrix) alignment {
	result := alignment{segments: make([]segment, len(syllables))}
	for frame, node := range path {
		group := g.groups[node]
		offset := node - g.groupStarts[group]
		if offset == fillerOffset && stateScores.GetRow(frame)[phoneme.SilenceState] < -1 {
			result.fillerFrames = append(result.fillerFrames, frame)
		}
		if offset < firstStateOffset {
			continue
		}
		current := &result.segments[group]
		if current.isSkipped() {
			current.start, current.finalStart = frame, frame
		}
		stateIndex, initialStateCount := offset-firstStateOffset, len(syllables[group].initial.ListStates())
		if stateIndex < initialStateCount {
			current.finalStart = frame + 1
		}
		if stateIndex < initialStateCount+len(syllables[group].final.ListStates()) {
			current.finalEnd = frame + 1
		}
		current.end = frame + 1
	}
	previousEnd := 0
	for index, current := range result.segments {
		if current.isSkipped() {
			result.segments[index] = segment{previousEnd, previousEnd, previousEnd, previousEnd}
		}
		previousEnd = result.segments[index].end
	}
	return result
}
