- startMs: 0
  endMs: 3000
  text: Full speed
- startMs: 3000
  endMs: 5500
  text: Slow motion
- startMs: 5500
  endMs: 8000
  criterion: knee_height
- startMs: 8000
  endMs: 10067
  criterion: leg_extension
- startMs: 10067
  endMs: 12133
  criterion: hip_drive
- startMs: 12133
  endMs: 14233
  criterion: posture
- startMs: 14233
  endMs: 16233
  criterion: guard
- startMs: 16233
  endMs: 18733
  text: Slow motion
- startMs: 18733
  endMs: 20733
  criterion: stance_return
- startMs: 20733
  endMs: 24633
  text: Full speed again
