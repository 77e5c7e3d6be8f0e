package trackedit

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/posetrack"
)

// editMode says in which frames, and how, an edit imposes the faulty value.
type editMode int

const (
	// scaleMovement makes the movement smaller or larger, so that it peaks at the faulty value.
	scaleMovement editMode = iota
	// scaleDisplacement does the same from the first frame, and not from the wind-up.
	scaleDisplacement
	holdBeforeRepetition
	holdAtPeak
	holdDuringRepetition
	holdAroundRepetition
	shiftAfterRepetition
)

// edit moves the landmarks that a metric depends on.
type edit struct {
	mode editMode
	// read returns the metric, up to a constant when the mode is not a hold.
	read func(body) float64
	// increase raises the metric by change.
	increase func(b body, change float64)
}

var edits = map[motion.Metric]edit{
	motion.MetricStanceWidth:           {holdAroundRepetition, readStanceWidth, widenStance},
	motion.MetricStanceReturnError:     {shiftAfterRepetition, readStanceWidth, func(b body, change float64) { widenStance(b, -change) }},
	motion.MetricTorsoLeanAngle:        {holdDuringRepetition, readLean, leanForward},
	motion.MetricWristDrop:             {holdDuringRepetition, readWristDrop, dropWrist},
	motion.MetricWristShoulderDistance: {holdAtPeak, readArmFold, openForearm},
	motion.MetricElbowAngle:            {scaleMovement, readElbowAngle, openElbow},
	motion.MetricElbowHeight:           {scaleMovement, readElbowHeight, raiseElbow},
	motion.MetricShoulderRotation:      {scaleMovement, readShoulderGap, turnShoulders},
	motion.MetricHipRotation:           {holdAroundRepetition, readHipWidth, widenHips},
	motion.MetricHipForwardOffset:      {holdDuringRepetition, readHipOffset, moveSupportFootBack},
	motion.MetricHipAdvance:            newTranslationEdit(hip, forward, posetrack.LandmarkCount),
	motion.MetricHipRise:               newTranslationEdit(hip, upward, knee),
	motion.MetricHeadRetreat:           newTranslationEdit(posetrack.Nose, r2.Vec{X: -1}, knee),
	motion.MetricKneeAngle:             {holdDuringRepetition, readRaisedKneeAngle, openRaisedKnee},
	motion.MetricKneeHeight:            {scaleMovement, readKneeHeight, raiseKnee},
	motion.MetricKneeElbowGap:          {scaleMovement, readKneeElbowGap, widenKneeElbowGap},
	motion.MetricAnkleHeight:           {scaleMovement, readAnkleHeight, raiseAnkle},
	motion.MetricFootPivot:             {scaleMovement, readFootTurn, turnFoot},
}

func selectEdit(measurement motion.Measurement) edit {
	selected := edits[measurement.Metric]
	switch {
	case measurement.Metric == motion.MetricKneeAngle && measurement.Limb == motion.LimbSupport:
		selected.read, selected.increase = readSupportKneeAngle, openSupportKnee
	case measurement.Metric == motion.MetricWristDrop && measurement.Limb == motion.LimbHigher:
		selected.increase = dropBothWrists
	case measurement.Metric == motion.MetricWristDrop && measurement.Phase == motion.PhaseLoad:
		selected.mode = holdBeforeRepetition
	case measurement.Metric == motion.MetricElbowHeight && measurement.Phase == motion.PhaseHold,
		measurement.Metric == motion.MetricElbowAngle && measurement.Phase == motion.PhasePeak:
		selected.mode = holdDuringRepetition
	}
	return selected
}

func readElbowAngle(b body) float64 {
	return math.Abs(b.measureJointAngle(elbow + b.armSide))
}

// openElbow also turns the upper arm the other way beyond a right angle, so that a punch stays on its line.
func openElbow(b body, change float64) {
	degrees := math.Remainder(-readElbowAngle(b)-change-b.measureJointAngle(elbow+b.armSide), 360)
	upperArmDegrees := (max(readElbowAngle(b)+change, 90) - max(readElbowAngle(b), 90)) / 2
	b.rotate(b.point(elbow+b.armSide), degrees, listLandmarksBelow(elbow+b.armSide)...)
	b.rotate(b.point(shoulder+b.armSide), upperArmDegrees, listLandmarksBelow(shoulder+b.armSide)...)
}

func readRaisedKneeAngle(b body) float64 {
	return math.Abs(b.measureJointAngle(knee + b.raisedSide()))
}

func openRaisedKnee(b body, change float64) {
	kneeIndex := knee + b.raisedSide()
	b.rotate(b.point(kneeIndex), readRaisedKneeAngle(b)+change-b.measureJointAngle(kneeIndex), listLandmarksBelow(kneeIndex)...)
}

func readSupportKneeAngle(b body) float64 {
	return math.Abs(b.measureJointAngle(knee + b.supportSide()))
}

// openSupportKnee moves the knee alone, because the foot is planted.
func openSupportKnee(b body, change float64) {
	side := b.supportSide()
	halfLeg := r2.Scale(0.5, b.offset(hip+side, ankle+side))
	bulge := r2.Scale(math.Tan((180-readSupportKneeAngle(b)-change)*math.Pi/360), r2.Vec{X: -halfLeg.Y, Y: halfLeg.X})
	b.translate(r2.Sub(r2.Add(halfLeg, bulge), b.offset(hip+side, knee+side)), knee+side)
}

// newTranslationEdit follows one landmark along direction, in T, and moves the landmarks before endIndex.
func newTranslationEdit(landmarkIndex int, direction r2.Vec, endIndex int) edit {
	return edit{
		mode: scaleDisplacement,
		read: func(b body) float64 { return r2.Dot(b.point(landmarkIndex), direction) / b.torsoLength },
		increase: func(b body, change float64) {
			b.translate(r2.Scale(change*b.torsoLength, direction), listLandmarksBefore(endIndex)...)
		},
	}
}

func readStanceWidth(b body) float64 {
	return math.Abs(b.offset(ankle, ankle+1).X) / b.legLength
}

func widenStance(b body, change float64) {
	rightShift := math.Copysign(b.legLength/2, b.offset(ankle, ankle+1).X) * change
	b.swingLimb(hip, ankle, forward, -rightShift)
	b.swingLimb(hip+1, ankle+1, forward, rightShift)
}

func readLean(b body) float64 {
	torso := r2.Sub(b.midpoint(shoulder), b.midpoint(hip))
	return math.Atan2(torso.X, torso.Y) * 180 / math.Pi
}

// leanForward tilts the torso. The head and arms follow the shoulders and stay aimed at the target.
func leanForward(b body, change float64) {
	tiltedShoulders := r2.Rotate(b.midpoint(shoulder), -change*math.Pi/180, b.midpoint(hip))
	b.translate(r2.Sub(tiltedShoulders, b.midpoint(shoulder)), listLandmarksBefore(hip)...)
}

func readWristDrop(b body) float64 {
	return b.offset(wrist+b.armSide, posetrack.Nose).Y / b.torsoLength
}

// dropWrist lowers both hands while a leg is up, because the model then swaps the arms' labels.
func dropWrist(b body, change float64) {
	const minRaisedLegLift = 0.55
	if b.offset(ankle+b.supportSide(), ankle+b.raisedSide()).Y > minRaisedLegLift*b.legLength {
		dropBothWrists(b, change)
	} else {
		b.translate(r2.Vec{Y: -change * b.torsoLength}, wrist+b.armSide)
	}
}

func dropBothWrists(b body, change float64) {
	targetY := b.point(wrist+b.armSide).Y - change*b.torsoLength
	for side := range 2 {
		b.translate(r2.Vec{Y: targetY - b.point(wrist+side).Y}, wrist+side)
	}
}

func readArmFold(b body) float64 {
	return r2.Norm(b.offset(shoulder+b.armSide, wrist+b.armSide)) / b.torsoLength
}

// openForearm lifts the hand away from the shoulder.
func openForearm(b body, change float64) {
	arm, distance := b.offset(shoulder+b.armSide, wrist+b.armSide), (readArmFold(b)+change)*b.torsoLength
	b.translate(r2.Vec{Y: math.Sqrt(max(distance*distance-arm.X*arm.X, 0)) - arm.Y}, wrist+b.armSide)
}

func readElbowHeight(b body) float64 {
	return (b.point(elbow+b.armSide).Y - b.midpoint(shoulder).Y) / b.torsoLength
}

// raiseElbow leaves the hand where it is.
func raiseElbow(b body, change float64) {
	hand := b.frame.Landmarks[wrist+b.armSide]
	b.swingLimb(shoulder+b.armSide, elbow+b.armSide, upward, change*b.torsoLength)
	b.frame.Landmarks[wrist+b.armSide] = hand
}

func readShoulderGap(b body) float64 {
	return b.offset(shoulder+1-b.armSide, shoulder+b.armSide).X / b.torsoLength
}

func turnShoulders(b body, change float64) {
	side, otherSide, shift := b.armSide, 1-b.armSide, change*b.torsoLength/2
	b.translate(r2.Vec{X: shift}, shoulder+side, elbow+side, wrist+side)
	b.translate(r2.Vec{X: -shift}, shoulder+otherSide, elbow+otherSide, wrist+otherSide)
}

// readHipWidth returns twice the gap, which is the most that hips this square can read as rotation.
func readHipWidth(b body) float64 {
	return 2 * math.Abs(b.offset(hip, hip+1).X) / b.torsoLength
}

func widenHips(b body, change float64) {
	rightShift := math.Copysign(b.torsoLength/4, b.offset(hip, hip+1).X) * change
	b.translate(r2.Vec{X: -rightShift}, hip)
	b.translate(r2.Vec{X: rightShift}, hip+1)
}

func readHipOffset(b body) float64 {
	return (b.midpoint(hip).X - b.point(ankle+b.supportSide()).X) / b.legLength
}

func moveSupportFootBack(b body, change float64) {
	b.swingLimb(hip+b.supportSide(), ankle+b.supportSide(), forward, -change*b.legLength)
}

func readKneeHeight(b body) float64 {
	return (b.point(knee+b.raisedSide()).Y - b.midpoint(hip).Y) / b.legLength
}

func raiseKnee(b body, change float64) {
	side := b.raisedSide()
	b.translate(r2.Vec{Y: change * b.legLength}, knee+side, ankle+side, heel+side, toe+side)
}

func readKneeElbowGap(b body) float64 {
	return b.offset(knee+b.raisedSide(), elbow+b.armSide).Y / b.torsoLength
}

func widenKneeElbowGap(b body, change float64) {
	raiseElbow(b, change/3)
	raiseKnee(b, -change*2/3*b.torsoLength/b.legLength)
}

func readAnkleHeight(b body) float64 {
	return (b.point(ankle+b.raisedSide()).Y - b.midpoint(hip).Y) / b.legLength
}

func raiseAnkle(b body, change float64) {
	side := b.raisedSide()
	b.swingLimb(hip+side, ankle+side, upward, change*r2.Norm(b.offset(hip+side, ankle+side)))
}

func readFootTurn(b body) float64 {
	return b.offset(toe+b.supportSide(), heel+b.supportSide()).X / b.legLength
}

func turnFoot(b body, change float64) {
	b.translate(r2.Vec{X: -change * b.legLength}, toe+b.supportSide())
}
