package motion

func (s *sequence) detectHolds(movements []event) []event { return nil }
