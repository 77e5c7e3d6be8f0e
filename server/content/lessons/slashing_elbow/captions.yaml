- startMs: 0
  endMs: 2500
  text: Full speed
- startMs: 2500
  endMs: 4600
  text: Slow motion
- startMs: 4600
  endMs: 6667
  criterion: elbow_height
- startMs: 6667
  endMs: 8733
  criterion: arm_fold
- startMs: 8733
  endMs: 11200
  criterion: guard
- startMs: 11200
  endMs: 13367
  criterion: downward_cut
- startMs: 13367
  endMs: 15367
  criterion: shoulder_turn
- startMs: 15367
  endMs: 16767
  text: Slow motion
- startMs: 16767
  endMs: 19300
  criterion: retraction
- startMs: 19300
  endMs: 22700
  text: Full speed again
