package motion

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
)

// Metric names a quantity of the body. Lengths are in torso lengths (T) or leg lengths (L).
type Metric string

// The metrics. docs/analysis.md gives their definitions and units.
const (
	MetricStanceWidth           Metric = "stance_width"
	MetricStanceReturnError     Metric = "stance_return_error"
	MetricTorsoLeanAngle        Metric = "torso_lean_angle"
	MetricHeadRetreat           Metric = "head_retreat"
	MetricWristDrop             Metric = "wrist_drop"
	MetricWristShoulderDistance Metric = "wrist_shoulder_distance"
	MetricElbowAngle            Metric = "elbow_angle"
	MetricElbowHeight           Metric = "elbow_height"
	MetricElbowDescent          Metric = "elbow_descent"
	MetricShoulderRotation      Metric = "shoulder_rotation_ratio"
	MetricHipRotation           Metric = "hip_rotation_ratio"
	MetricHipForwardOffset      Metric = "hip_forward_offset"
	MetricHipAdvance            Metric = "hip_advance"
	MetricHipRise               Metric = "hip_rise"
	MetricKneeAngle             Metric = "knee_angle"
	MetricKneeHeight            Metric = "knee_height"
	MetricKneeElbowGap          Metric = "knee_elbow_gap"
	MetricAnkleHeight           Metric = "ankle_height"
	MetricFootPivot             Metric = "support_foot_pivot_ratio"
	MetricRetractionTime        Metric = "retraction_time_ms"
	MetricPeakInterval          Metric = "peak_interval_ms"
)

// metricDefinition has either buildSignal and target, or measureInterval.
type metricDefinition struct {
	hasLimb bool
	// joint is the one that must be visible, and that the replay highlights.
	joint       joint
	buildSignal func(event, bodySide) signal
	target      targetShape
	// measureInterval returns the times that a duration spans. isKnown is false when the clip does not show its end.
	measureInterval func(event) (startMs, endMs int, isKnown bool)
}

var metricDefinitions = map[Metric]metricDefinition{
	MetricStanceWidth:           {joint: ankle, buildSignal: readEachFrame(readStanceWidth), target: buildStanceBand},
	MetricStanceReturnError:     {hasLimb: true, joint: ankle, buildSignal: buildStanceReturnError, target: buildStartingStanceBand},
	MetricTorsoLeanAngle:        {joint: shoulder, buildSignal: readEachFrame(readTorsoLean), target: buildLeanSector},
	MetricHeadRetreat:           {joint: ear, buildSignal: buildHeadRetreat, target: newBand(backward, torsoUnit)},
	MetricWristDrop:             {hasLimb: true, joint: wrist, buildSignal: readEachFrame((*frame).wristDrop), target: newBand(downward, torsoUnit)},
	MetricWristShoulderDistance: {hasLimb: true, joint: wrist, buildSignal: readEachFrame(readArmFold), target: newCircle(shoulder)},
	MetricElbowAngle:            {hasLimb: true, joint: wrist, buildSignal: readEachFrame((*frame).elbowAngle), target: newJointSector(shoulder, elbow, wrist)},
	MetricElbowHeight:           {hasLimb: true, joint: elbow, buildSignal: readEachFrame(readElbowHeight), target: newBand(upward, torsoUnit)},
	MetricElbowDescent:          {hasLimb: true, joint: elbow, buildSignal: buildElbowDescent, target: newBand(downward, torsoUnit)},
	MetricShoulderRotation:      {hasLimb: true, joint: shoulder, buildSignal: buildShoulderRotation, target: newBand(forward, halfTorsoUnit)},
	MetricHipRotation:           {hasLimb: true, joint: hip, buildSignal: buildHipRotation, target: newBand(forward, halfTorsoUnit)},
	MetricHipForwardOffset:      {hasLimb: true, joint: hip, buildSignal: readEachFrame(readHipForwardOffset), target: newBand(forward, legUnit)},
	MetricHipAdvance:            {joint: hip, buildSignal: readHipDisplacement(forward), target: newBand(forward, torsoUnit)},
	MetricHipRise:               {joint: hip, buildSignal: readHipDisplacement(upward), target: newBand(upward, torsoUnit)},
	MetricKneeAngle:             {hasLimb: true, joint: ankle, buildSignal: readEachFrame((*frame).kneeAngle), target: newJointSector(hip, knee, ankle)},
	MetricKneeHeight:            {hasLimb: true, joint: knee, buildSignal: readEachFrame(readKneeHeight), target: newBand(upward, legUnit)},
	MetricKneeElbowGap:          {hasLimb: true, joint: elbow, buildSignal: readEachFrame(readKneeElbowGap), target: newCircle(knee)},
	MetricAnkleHeight:           {hasLimb: true, joint: ankle, buildSignal: readEachFrame(readAnkleHeight), target: newBand(upward, legUnit)},
	MetricFootPivot:             {hasLimb: true, joint: toe, buildSignal: buildFootPivot, target: newBand(backward, legUnit)},
	MetricRetractionTime:        {measureInterval: measureRetraction},
	MetricPeakInterval:          {measureInterval: measurePeakInterval},
}

const (
	// minUnfinishedRetractionMs is how long a limb must stay out before the clip ends to count as a slow return.
	minUnfinishedRetractionMs = 1000
	// minKickingLegLength, in L, is the shortest that distance makes a leg look. A shorter one points at the lens.
	minKickingLegLength = 0.85
	// stanceHoldRadiusMs leaves out a foot that only passes through its starting position.
	stanceHoldRadiusMs = 100
)

// readEachFrame defines a metric that needs no other frame than the measured one.
func readEachFrame(read limbSignal) func(event, bodySide) signal {
	return func(_ event, side bodySide) signal { return read.bindSide(side) }
}

func readStanceWidth(f *frame, side bodySide) float64 {
	return math.Abs(f.ankleGap(side))
}

func readTorsoLean(f *frame, _ bodySide) float64 {
	return f.torsoLean()
}

func readArmFold(f *frame, side bodySide) float64 {
	return f.distance(wrist, shoulder, side) / f.torsoLength
}

func readElbowHeight(f *frame, side bodySide) float64 {
	return f.armOffset(elbow, side).Y
}

func readHipForwardOffset(f *frame, side bodySide) float64 {
	return -f.legOffset(ankle, side).X
}

func readKneeHeight(f *frame, side bodySide) float64 {
	return f.legOffset(knee, side).Y
}

func readKneeElbowGap(f *frame, side bodySide) float64 {
	return f.distance(knee, elbow, side) / f.torsoLength
}

// readAnkleHeight divides by the kicking leg's own length, because a leg near the lens looks longer and so higher.
func readAnkleHeight(f *frame, side bodySide) float64 {
	return f.legOffset(ankle, side).Y / max(f.measureLeg(side)/f.legLength, minKickingLegLength)
}

func buildStanceReturnError(e event, side bodySide) signal {
	setupGap := e.setup.median(limbSignal((*frame).ankleGap).bindSide(side))
	readError := func(f *frame) float64 { return math.Abs(f.ankleGap(side) - setupGap) }
	return func(f *frame) float64 {
		return e.frames.sliceAround(f.timeMs, stanceHoldRadiusMs).quantile(0.75, readError)
	}
}

// buildHeadRetreat measures against the lead ankle, which stays planted, so that a moving phone does not count.
func buildHeadRetreat(e event, leadSide bodySide) signal {
	readRetreat := func(f *frame) float64 { return (f.point(ankle, leadSide).X - f.nose().X) / f.torsoLength }
	return subtractBase(readRetreat, e.setup.median(readRetreat))
}

func buildElbowDescent(e event, side bodySide) signal {
	readDepth := func(f *frame) float64 { return -readElbowHeight(f, side) }
	return subtractBase(readDepth, e.peakFrames().min(readDepth))
}

// buildShoulderRotation measures from where the shoulder was furthest back, which in a combination is the previous peak.
func buildShoulderRotation(e event, side bodySide) signal {
	readGap := limbSignal((*frame).shoulderGap).bindSide(side)
	return subtractBase(readGap, e.approachFrames().min(readGap))
}

// buildHipRotation measures from where the hip was furthest back, which is after any switch or check.
func buildHipRotation(e event, side bodySide) signal {
	readGap := limbSignal((*frame).hipGap).bindSide(side)
	return subtractBase(readGap, e.approachFrames().min(readGap))
}

func readHipDisplacement(direction r2.Vec) func(event, bodySide) signal {
	return func(e event, _ bodySide) signal {
		torsoLength := e.setup[0].torsoLength
		readPosition := func(f *frame) float64 { return r2.Dot(f.midpoint(hip), direction) / torsoLength }
		return subtractBase(readPosition, e.setup.median(readPosition))
	}
}

// buildFootPivot measures from where the foot pointed most nearly at the target.
func buildFootPivot(e event, side bodySide) signal {
	readTurn := func(f *frame) float64 { return -f.footDirection(side) }
	return subtractBase(readTurn, e.approachFrames().quantile(0.25, readTurn))
}

func subtractBase(read signal, base float64) signal {
	return func(f *frame) float64 { return read(f) - base }
}

func measureRetraction(e event) (startMs, endMs int, isKnown bool) {
	return e.arrivalMs, e.endMs, e.hasReturned || e.endMs-e.arrivalMs >= minUnfinishedRetractionMs
}

func measurePeakInterval(e event) (startMs, endMs int, isKnown bool) {
	return e.triggerMs, e.arrivalMs, true
}
