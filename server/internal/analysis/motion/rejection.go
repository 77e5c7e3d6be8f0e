package motion

import "fmt"

// Rejection is the outcome of a track that gets no verdict. Code and Detail are the API's errorCode and errorDetail.
type Rejection struct {
	Code   string
	Detail string
}

// Values of Rejection.Code.
const (
	CodeNoPose               = "no_pose"
	CodeTechniqueNotDetected = "technique_not_detected"
)

// Values of Rejection.Detail. With CodeTechniqueNotDetected, Detail is DetailNoMovement, the strike that was seen
// (such as "rear_knee") or empty.
const (
	DetailNoPerson      = "no_person"
	DetailPartialBody   = "partial_body"
	DetailTooFar        = "too_far"
	DetailNotSideOn     = "not_side_on"
	DetailLowConfidence = "low_confidence"
	DetailNoMovement    = "no_movement"
)

func (rejection *Rejection) Error() string {
	return fmt.Sprintf("track rejected: code=%s detail=%s", rejection.Code, rejection.Detail)
}
