- startMs: 0
  endMs: 3600
  text: Full speed
- startMs: 3600
  endMs: 5367
  text: Slow motion
- startMs: 5367
  endMs: 7333
  criterion: knee_height
- startMs: 7333
  endMs: 9133
  criterion: check_guard
- startMs: 9133
  endMs: 9900
  text: Slow motion
- startMs: 9900
  endMs: 11700
  criterion: timing
- startMs: 11700
  endMs: 12533
  text: Slow motion
- startMs: 12533
  endMs: 14467
  criterion: hip_turn
- startMs: 14467
  endMs: 16267
  criterion: kick_guard
- startMs: 16267
  endMs: 18333
  text: Slow motion
- startMs: 18333
  endMs: 20133
  criterion: stance_return
- startMs: 20133
  endMs: 24633
  text: Full speed again
