package motion

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// bandHalfWidth, in T, is how far a band extends on each side of its joint.
	bandHalfWidth = 0.25
	// arcSegmentCount makes an arc look round on a phone.
	arcSegmentCount = 16
	// leanSectorRadius, in T, reaches from the hips to the head.
	leanSectorRadius = 1.4
	straightAngle    = 180
)

var (
	forward  = r2.Vec{X: 1}
	backward = r2.Vec{X: -1}
	upward   = r2.Vec{Y: 1}
	downward = r2.Vec{Y: -1}
)

// sample is the frame in which a metric was measured.
type sample struct {
	event event
	frame *frame
	side  bodySide
	// position is that of the metric's joint.
	position r2.Vec
	value    float64
}

// targetShape returns the polygon in which the joint would give a value from minValue to maxValue.
type targetShape func(s sample, minValue, maxValue float64) []r2.Vec

func torsoUnit(f *frame) float64 { return f.torsoLength }

// halfTorsoUnit serves the gap between two joints that move in opposite directions.
func halfTorsoUnit(f *frame) float64 { return f.torsoLength / 2 }

func legUnit(f *frame) float64 { return f.legLength }

// newBand is the target of a metric that grows by 1 when its joint moves one unit in direction.
func newBand(direction r2.Vec, unit signal) targetShape {
	return func(s sample, minValue, maxValue float64) []r2.Vec {
		locateValue := func(value float64) r2.Vec {
			return r2.Add(s.position, r2.Scale((value-s.value)*unit(s.frame), direction))
		}
		start, end := locateValue(minValue), locateValue(maxValue)
		across := r2.Scale(bandHalfWidth*s.frame.torsoLength, r2.Vec{X: -direction.Y, Y: direction.X})
		return []r2.Vec{r2.Sub(start, across), r2.Add(start, across), r2.Add(end, across), r2.Sub(end, across)}
	}
}

func buildStanceBand(s sample, minValue, maxValue float64) []r2.Vec {
	awayFromOtherFoot := r2.Vec{X: math.Copysign(1, s.frame.ankleGap(s.side))}
	return newBand(awayFromOtherFoot, legUnit)(s, minValue, maxValue)
}

func buildStartingStanceBand(s sample, _, maxValue float64) []r2.Vec {
	readGap := limbSignal((*frame).ankleGap).bindSide(s.side)
	s.value = readGap(s.frame) - s.event.setup.median(readGap)
	return newBand(forward, legUnit)(s, -maxValue, maxValue)
}

// newCircle is the target of a distance to centre, in T.
func newCircle(centre joint) targetShape {
	return func(s sample, _, maxValue float64) []r2.Vec {
		radius := r2.Scale(maxValue*s.frame.torsoLength, forward)
		return buildArc(s.frame.point(centre, s.side), radius, 0, 2*straightAngle)[1:]
	}
}

// buildLeanSector moves the apex from the mid-hip as far as the highlighted shoulder is from the mid-shoulder.
func buildLeanSector(s sample, minValue, maxValue float64) []r2.Vec {
	apex := r2.Add(s.frame.midpoint(hip), r2.Sub(s.position, s.frame.midpoint(shoulder)))
	return append(buildArc(apex, r2.Scale(leanSectorRadius*s.frame.torsoLength, upward), -minValue, -maxValue), apex)
}

// newJointSector is the target of the angle at vertex. It lies on the side towards which the limb is bent.
func newJointSector(from, vertex, to joint) targetShape {
	return func(s sample, minValue, maxValue float64) []r2.Vec {
		apex := s.frame.point(vertex, s.side)
		upperBone, lowerBone := r2.Sub(s.frame.point(from, s.side), apex), r2.Sub(s.frame.point(to, s.side), apex)
		openingSign := math.Copysign(1, r2.Cross(upperBone, lowerBone))
		arc := buildArc(apex, lowerBone, openingSign*(minValue-s.value), openingSign*(min(maxValue, straightAngle)-s.value))
		return append(arc, apex)
	}
}

// buildArc returns the ends of radius as it turns anticlockwise around centre, from startDegrees to endDegrees.
func buildArc(centre, radius r2.Vec, startDegrees, endDegrees float64) []r2.Vec {
	var points []r2.Vec
	for _, degrees := range floats.Span(make([]float64, arcSegmentCount+1), startDegrees, endDegrees) {
		points = append(points, r2.Rotate(r2.Add(centre, radius), degrees*math.Pi/straightAngle, centre))
	}
	return points
}
