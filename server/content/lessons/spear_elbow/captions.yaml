- startMs: 0
  endMs: 2400
  text: Full speed
- startMs: 2400
  endMs: 4667
  text: Slow motion
- startMs: 4667
  endMs: 6767
  criterion: step_in
- startMs: 6767
  endMs: 8833
  criterion: elbow_height
- startMs: 8833
  endMs: 10933
  criterion: guard
- startMs: 10933
  endMs: 12933
  criterion: posture
- startMs: 12933
  endMs: 14500
  text: Slow motion
- startMs: 14500
  endMs: 16867
  criterion: stance
- startMs: 16867
  endMs: 20167
  text: Full speed again
