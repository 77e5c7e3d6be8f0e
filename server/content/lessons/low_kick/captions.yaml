- startMs: 0
  endMs: 3100
  text: Full speed
- startMs: 3100
  endMs: 5700
  text: Slow motion
- startMs: 5700
  endMs: 7900
  criterion: pivot
- startMs: 7900
  endMs: 10000
  criterion: hip_turn
- startMs: 10000
  endMs: 12167
  criterion: kick_height
- startMs: 12167
  endMs: 14167
  criterion: guard
- startMs: 14167
  endMs: 16833
  text: Slow motion
- startMs: 16833
  endMs: 18833
  criterion: stance_return
- startMs: 18833
  endMs: 22833
  text: Full speed again
