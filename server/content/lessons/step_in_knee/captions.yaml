- startMs: 0
  endMs: 2900
  text: Full speed
- startMs: 2900
  endMs: 6033
  text: Slow motion
- startMs: 6033
  endMs: 8200
  criterion: hip_turn
- startMs: 8200
  endMs: 10267
  criterion: hip_drive
- startMs: 10267
  endMs: 12367
  criterion: knee_fold
- startMs: 12367
  endMs: 14433
  criterion: support_leg
- startMs: 14433
  endMs: 16433
  criterion: guard
- startMs: 16433
  endMs: 18600
  text: Slow motion
- startMs: 18600
  endMs: 20600
  criterion: stance_return
- startMs: 20600
  endMs: 24400
  text: Full speed again
