- startMs: 0
  endMs: 2500
  text: Full speed
- startMs: 2500
  endMs: 4833
  text: Slow motion
- startMs: 4833
  endMs: 6967
  criterion: knee_height
- startMs: 6967
  endMs: 9100
  criterion: knee_elbow_gap
- startMs: 9100
  endMs: 11233
  criterion: guard
- startMs: 11233
  endMs: 13233
  criterion: posture
- startMs: 13233
  endMs: 14433
  text: Slow motion
- startMs: 14433
  endMs: 16433
  criterion: retraction
- startMs: 16433
  endMs: 17300
  text: Slow motion
- startMs: 17300
  endMs: 20700
  text: Full speed again
