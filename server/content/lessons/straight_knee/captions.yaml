- startMs: 0
  endMs: 2700
  text: Full speed
- startMs: 2700
  endMs: 5567
  text: Slow motion
- startMs: 5567
  endMs: 7633
  criterion: knee_height
- startMs: 7633
  endMs: 9733
  criterion: hip_drive
- startMs: 9733
  endMs: 11800
  criterion: posture
- startMs: 11800
  endMs: 13800
  criterion: guard
- startMs: 13800
  endMs: 16233
  text: Slow motion
- startMs: 16233
  endMs: 18233
  criterion: stance_return
- startMs: 18233
  endMs: 21833
  text: Full speed again
