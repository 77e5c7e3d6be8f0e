- startMs: 0
  endMs: 2900
  text: Full speed
- startMs: 2900
  endMs: 4700
  text: Slow motion
- startMs: 4700
  endMs: 6700
  criterion: timing
- startMs: 6700
  endMs: 7800
  text: Slow motion
- startMs: 7800
  endMs: 9967
  criterion: pivot
- startMs: 9967
  endMs: 12067
  criterion: hip_turn
- startMs: 12067
  endMs: 14267
  criterion: kick_height
- startMs: 14267
  endMs: 16267
  criterion: guard
- startMs: 16267
  endMs: 18633
  text: Slow motion
- startMs: 18633
  endMs: 20633
  criterion: stance_return
- startMs: 20633
  endMs: 24433
  text: Full speed again
