package motion

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// imageMargin, as a fraction of the image, allows for the model's error on a joint at the edge.
	imageMargin = 0.01
	// maxCroppedFraction is the share of frames that may have the head or a standing foot outside the image.
	maxCroppedFraction = 0.35
	// minLegToTorsoRatio is below that of any camera height. The model squeezes cropped legs into the image.
	minLegToTorsoRatio = 0.95
	// minAnkleVisibility applies to the more visible ankle. It is lower when furniture hides the feet.
	minAnkleVisibility = 0.4
	// minBodySize is T + L as a fraction of the image's shorter side. Below it, a glove is a few pixels wide.
	minBodySize = 0.18

	// maxHeadYaw, in degrees from side-on, allows 45° and the model's error.
	maxHeadYaw = 58
	// earToNoseRatio is the distance between the ears over the distance from their midpoint to the nose.
	earToNoseRatio = 1.3
	// The model turns a face behind gloves the way the chest points. So two of three weaker signs also show a side-on
	// view: this much yaw at most, a strike or a stance that reaches across the image, and feet that point along it.
	maxCoveredHeadYaw = 78
	minSideOnArmReach = 0.7  // T
	minSideOnLegReach = 0.7  // L
	minSideOnStance   = 0.5  // L
	minSideOnFoot     = 0.11 // L
	// minFrontalShoulderGap, in T, is that of a chest which points at the lens.
	minFrontalShoulderGap = 0.45

	// Perspective never makes a limb or its upper bone this long, in T for an arm and in L for a leg.
	maxLimbLength, maxUpperBoneLength = 1.42, 0.75
	// maxTorsoLengthError is the fraction by which the torso may differ from T.
	maxTorsoLengthError = 0.35
	// maxOutlierDistance, in T, is how far a joint may be from its 3-frame median.
	maxOutlierDistance = 0.35
	// minRaisedLegVisibility is below that of a far leg that is tracked correctly.
	minRaisedLegVisibility = 0.55
	// maxImplausibleFraction is the share of a movement's frames that may be implausible.
	maxImplausibleFraction = 0.3
)

// findFramingFault returns the Rejection.Detail that stops e from being judged, or "".
func (e event) findFramingFault() string {
	if fault := e.findSizeFault(e.movementFrames()); fault != "" {
		return fault
	}
	switch {
	case !e.isSideOn():
		return DetailNotSideOn
	case e.movementFrames().fraction(e.isImplausible) > maxImplausibleFraction, e.hasLostLeg():
		return DetailLowConfidence
	default:
		return ""
	}
}

// findClipFault returns the Rejection.Detail that applies to most of a clip without a repetition, or "".
func findClipFault(sequences []*sequence, events []event) string {
	var faults []string
	for _, e := range events {
		if e.isCommittedStrike() {
			faults = append(faults, e.findFramingFault())
		}
	}
	if len(faults) > 0 {
		return selectMostFrequent(faults)
	}
	for _, s := range sequences {
		for _, f := range s.frames {
			fault := s.findSizeFault(window{f})
			if fault == "" && min(f.headYaw(), straightAngle-f.headYaw()) > maxHeadYaw {
				fault = DetailNotSideOn
			}
			faults = append(faults, fault)
		}
	}
	return selectMostFrequent(faults)
}

func (s *sequence) findSizeFault(frames window) string {
	readBodySize := func(f *frame) float64 { return (f.torsoLength + f.legLength) / min(s.imageWidth, s.imageHeight) }
	switch {
	case frames.fraction(s.isCropped) > maxCroppedFraction:
		return DetailPartialBody
	case frames.median(readBodySize) < minBodySize:
		return DetailTooFar
	default:
		return ""
	}
}

func (s *sequence) isCropped(f *frame) bool {
	isFootCropped := func(side bodySide) bool { return f.legLift(side) < minLegLift && !s.isInImage(f.point(ankle, side)) }
	return !s.isInImage(f.nose()) || isFootCropped(left) || isFootCropped(right) ||
		f.legLength < minLegToTorsoRatio*f.torsoLength ||
		max(f.visibility(ankle, left), f.visibility(ankle, right)) < minAnkleVisibility
}

func (s *sequence) isInImage(point r2.Vec) bool {
	return r2.NewBox(-imageMargin, -imageMargin, 1+imageMargin, 1+imageMargin).Contains(s.convertToImage(point))
}

// headYaw returns 0 for a face that points at the target, 90 at the lens or away from it, and 180 away from the target.
func (f *frame) headYaw() float64 {
	earGap := math.Abs(f.forwardGap(ear, left)) / f.torsoLength
	return convertToDegrees(math.Atan2(earGap, earToNoseRatio*f.faceDirection()))
}

func (e event) isSideOn() bool {
	headYaw := e.allFrames().median((*frame).headYaw)
	// A strike thrown head-on turns the face to the side as it lands.
	startsHeadOn := e.setup.median((*frame).headYaw) > maxCoveredHeadYaw &&
		math.Abs(e.setup.median(e.bindActing((*frame).shoulderGap))) >= minFrontalShoulderGap
	if headYaw <= maxHeadYaw && !startsHeadOn {
		return true
	}

	reachesAcross := e.part == arm && e.measureReach() >= minSideOnArmReach ||
		e.part == leg && e.measureReach() >= minSideOnLegReach ||
		e.setup.median(e.bindActing(readStanceWidth)) >= minSideOnStance
	feetPointAlong := e.setup.median(func(f *frame) float64 { return (f.footDirection(left) + f.footDirection(right)) / 2 }) >= minSideOnFoot
	isFaceTurned := min(headYaw, e.plateauFrames().median((*frame).headYaw)) <= maxCoveredHeadYaw
	return reachesAcross && feetPointAlong || isFaceTurned && (reachesAcross || feetPointAlong)
}

// hasLostLeg reports whether the model guesses the raised leg, as it does against a backlight or a busy background.
func (e event) hasLostLeg() bool {
	return e.part == leg && e.plateauFrames().median(func(f *frame) float64 {
		return (f.visibility(knee, f.raisedSide()) + f.visibility(ankle, f.raisedSide())) / 2
	}) < minRaisedLegVisibility
}

// isImplausible reports whether the torso or the acting limb has a length or a jump that no body has.
func (e event) isImplausible(f *frame) bool {
	raw, side := f.unfiltered, e.actingSide
	root, middle, end, unit := shoulder, elbow, wrist, f.torsoLength
	if e.part != arm {
		root, middle, end, unit = hip, knee, ankle, f.legLength
	}
	return math.Abs(raw.measureTorso()/f.torsoLength-1) > maxTorsoLengthError ||
		raw.distance(root, middle, side) > maxUpperBoneLength*unit ||
		raw.distance(root, middle, side)+raw.distance(middle, end, side) > maxLimbLength*unit ||
		r2.Norm(r2.Sub(raw.point(middle, side), f.point(middle, side))) > maxOutlierDistance*f.torsoLength
}
