- startMs: 0
  endMs: 2800
  text: Full speed
- startMs: 2800
  endMs: 4667
  text: Slow motion
- startMs: 4667
  endMs: 6667
  criterion: arm_extension
- startMs: 6667
  endMs: 7667
  text: Slow motion
- startMs: 7667
  endMs: 9867
  criterion: timing
- startMs: 9867
  endMs: 11967
  criterion: shoulder_turn
- startMs: 11967
  endMs: 14067
  criterion: guard
- startMs: 14067
  endMs: 16067
  criterion: posture
- startMs: 16067
  endMs: 18500
  text: Slow motion
- startMs: 18500
  endMs: 22200
  text: Full speed again
