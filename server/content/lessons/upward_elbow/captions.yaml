- startMs: 0
  endMs: 2400
  text: Full speed
- startMs: 2400
  endMs: 4533
  text: Slow motion
- startMs: 4533
  endMs: 6700
  criterion: shoulder_turn
- startMs: 6700
  endMs: 8833
  criterion: elbow_height
- startMs: 8833
  endMs: 10967
  criterion: arm_fold
- startMs: 10967
  endMs: 12967
  criterion: guard
- startMs: 12967
  endMs: 14300
  text: Slow motion
- startMs: 14300
  endMs: 16833
  criterion: retraction
- startMs: 16833
  endMs: 20133
  text: Full speed again
