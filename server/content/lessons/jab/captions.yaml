- startMs: 0
  endMs: 2300
  text: Full speed
- startMs: 2300
  endMs: 3200
  text: Slow motion
- startMs: 3200
  endMs: 5200
  criterion: stance
- startMs: 5200
  endMs: 6133
  text: Slow motion
- startMs: 6133
  endMs: 8200
  criterion: arm_extension
- startMs: 8200
  endMs: 10300
  criterion: guard
- startMs: 10300
  endMs: 12300
  criterion: posture
- startMs: 12300
  endMs: 13200
  text: Slow motion
- startMs: 13200
  endMs: 15200
  criterion: retraction
- startMs: 15200
  endMs: 16400
  text: Slow motion
- startMs: 16400
  endMs: 19600
  text: Full speed again
