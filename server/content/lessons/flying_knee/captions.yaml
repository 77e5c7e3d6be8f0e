- startMs: 0
  endMs: 3100
  text: Full speed
- startMs: 3100
  endMs: 6267
  text: Slow motion
- startMs: 6267
  endMs: 8400
  criterion: jump_height
- startMs: 8400
  endMs: 10467
  criterion: knee_height
- startMs: 10467
  endMs: 12567
  criterion: knee_fold
- startMs: 12567
  endMs: 14567
  criterion: guard
- startMs: 14567
  endMs: 16400
  text: Slow motion
- startMs: 16400
  endMs: 18833
  criterion: posture
- startMs: 18833
  endMs: 22833
  text: Full speed again
