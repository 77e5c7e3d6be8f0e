- startMs: 0
  endMs: 2400
  text: Full speed
- startMs: 2400
  endMs: 4333
  text: Slow motion
- startMs: 4333
  endMs: 6467
  criterion: elbow_height
- startMs: 6467
  endMs: 8567
  criterion: arm_fold
- startMs: 8567
  endMs: 10633
  criterion: shoulder_turn
- startMs: 10633
  endMs: 12733
  criterion: guard
- startMs: 12733
  endMs: 14733
  criterion: posture
- startMs: 14733
  endMs: 16833
  text: Slow motion
- startMs: 16833
  endMs: 20133
  text: Full speed again
