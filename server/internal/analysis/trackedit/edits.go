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
	motion.MetricWristShoulderDistance: {holdDuringRepetition, readArmFold, openForearm},
	motion.MetricElbowAngle:            newAngleEdit(scaleMovement, elbow, func(b body) int { return b.armSide }),
	motion.MetricElbowHeight:           {scaleMovement, readElbowHeight, raiseElbow},
	motion.MetricShoulderRotation:      {scaleMovement, readShoulderGap, turnShoulders},
	motion.MetricHipRotation:           {holdAroundRepetition, readHipWidth, widenHips},
	motion.MetricHipForwardOffset:      {holdDuringRepetition, readHipOffset, moveSupportFootBack},
	motion.MetricHipAdvance:            newTranslationEdit(hip, r2.Vec{X: 1}, posetrack.LandmarkCount),
	motion.MetricHipRise:               newTranslationEdit(hip, r2.Vec{Y: 1}, knee),
	motion.MetricHeadRetreat:           newTranslationEdit(posetrack.Nose, r2.Vec{X: -1}, knee),
	motion.MetricKneeAngle:             newAngleEdit(holdDuringRepetition, knee, body.raisedSide),
	motion.MetricKneeHeight:            {scaleMovement, readKneeHeight, raiseKnee},
	motion.MetricKneeElbowGap:          {scaleMovement, readKneeElbowGap, widenKneeElbowGap},
	motion.MetricAnkleHeight:           {scaleMovement, readAnkleHeight, raiseAnkle},
	motion.MetricFootPivot:             {scaleMovement, readFootTurn, turnFoot},
}

var supportKneeEdit = newAngleEdit(holdDuringRepetition, knee, body.supportSide)

// newAngleEdit opens an elbow or a knee by turning the rest of its limb.
func newAngleEdit(mode editMode, vertex int, selectSide func(body) int) edit {
	lowerJoints := map[int][]int{elbow: {wrist}, knee: {ankle, heel, toe}}[vertex]
	return edit{
		mode: mode,
		read: func(b body) float64 { return math.Abs(b.measureJointAngle(vertex + selectSide(b))) },
		increase: func(b body, change float64) {
			side := selectSide(b)
			degrees := change * math.Copysign(1, b.measureJointAngle(vertex+side))
			for _, joint := range lowerJoints {
				b.rotate(b.point(vertex+side), degrees, joint+side)
			}
		},
	}
}

// newTranslationEdit follows one landmark along direction, in T, and moves the landmarks before endIndex.
func newTranslationEdit(landmarkIndex int, direction r2.Vec, endIndex int) edit {
	return edit{
		mode: scaleMovement,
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
	b.translateFoot(r2.Vec{X: -rightShift}, 0)
	b.translateFoot(r2.Vec{X: rightShift}, 1)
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
	b.translate(r2.Vec{Y: -change * b.torsoLength}, wrist+b.armSide)
	if isLegRaised := readKneeHeight(b) > -0.2; isLegRaised && math.Abs(readHipOffset(b)) < 0.3 {
		otherWrist := wrist + 1 - b.armSide
		b.translate(r2.Vec{Y: b.offset(otherWrist, wrist+b.armSide).Y}, otherWrist)
	}
}

func readArmFold(b body) float64 {
	return r2.Norm(b.offset(shoulder+b.armSide, wrist+b.armSide)) / b.torsoLength
}

// openForearm lets the hand hang below the elbow.
func openForearm(b body, change float64) {
	arm, distance := b.offset(shoulder+b.armSide, wrist+b.armSide), (readArmFold(b)+change)*b.torsoLength
	b.translate(r2.Vec{Y: -math.Sqrt(max(distance*distance-arm.X*arm.X, 0)) - arm.Y}, wrist+b.armSide)
}

func readElbowHeight(b body) float64 {
	return (b.point(elbow+b.armSide).Y - b.midpoint(shoulder).Y) / b.torsoLength
}

func raiseElbow(b body, change float64) {
	b.translate(r2.Vec{Y: change * b.torsoLength}, elbow+b.armSide, wrist+b.armSide)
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
	b.translateFoot(r2.Vec{X: -change * b.legLength}, b.supportSide())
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
	b.translateFoot(r2.Vec{Y: change * b.legLength}, b.raisedSide())
}

func readFootTurn(b body) float64 {
	return b.offset(toe+b.supportSide(), heel+b.supportSide()).X / b.legLength
}

func turnFoot(b body, change float64) {
	b.translate(r2.Vec{X: -change * b.legLength}, toe+b.supportSide())
}
