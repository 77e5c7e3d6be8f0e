- startMs: 0
  endMs: 2800
  text: Full speed
- startMs: 2800
  endMs: 4667
  text: Slow motion
- startMs: 4667
  endMs: 6667
  criterion: timing
- startMs: 6667
  endMs: 7900
  text: Slow motion
- startMs: 7900
  endMs: 9967
  criterion: knee_height
- startMs: 9967
  endMs: 12067
  criterion: hip_drive
- startMs: 12067
  endMs: 14133
  criterion: posture
- startMs: 14133
  endMs: 16133
  criterion: guard
- startMs: 16133
  endMs: 18500
  text: Slow motion
- startMs: 18500
  endMs: 20500
  criterion: stance_return
- startMs: 20500
  endMs: 24200
  text: Full speed again
