- startMs: 0
  endMs: 2400
  text: Full speed
- startMs: 2400
  endMs: 4733
  text: Slow motion
- startMs: 4733
  endMs: 6900
  criterion: elbow_height
- startMs: 6900
  endMs: 8967
  criterion: shoulder_turn
- startMs: 8967
  endMs: 11067
  criterion: posture
- startMs: 11067
  endMs: 13067
  criterion: guard
- startMs: 13067
  endMs: 14300
  text: Slow motion
- startMs: 14300
  endMs: 16833
  criterion: retraction
- startMs: 16833
  endMs: 20133
  text: Full speed again
