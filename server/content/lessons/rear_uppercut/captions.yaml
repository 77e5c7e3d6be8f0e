- startMs: 0
  endMs: 2400
  text: Full speed
- startMs: 2400
  endMs: 4167
  text: Slow motion
- startMs: 4167
  endMs: 6167
  criterion: wind_up
- startMs: 6167
  endMs: 6867
  text: Slow motion
- startMs: 6867
  endMs: 9033
  criterion: shoulder_turn
- startMs: 9033
  endMs: 11100
  criterion: arm_bend
- startMs: 11100
  endMs: 13200
  criterion: guard
- startMs: 13200
  endMs: 15200
  criterion: posture
- startMs: 15200
  endMs: 16833
  text: Slow motion
- startMs: 16833
  endMs: 20133
  text: Full speed again
