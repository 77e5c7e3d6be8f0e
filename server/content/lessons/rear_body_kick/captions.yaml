- startMs: 0
  endMs: 3100
  text: Full speed
- startMs: 3100
  endMs: 5767
  text: Slow motion
- startMs: 5767
  endMs: 7867
  criterion: pivot
- startMs: 7867
  endMs: 9933
  criterion: hip_turn
- startMs: 9933
  endMs: 12000
  criterion: kick_height
- startMs: 12000
  endMs: 14067
  criterion: support_leg
- startMs: 14067
  endMs: 16033
  criterion: guard
- startMs: 16033
  endMs: 18700
  text: Slow motion
- startMs: 18700
  endMs: 20667
  criterion: stance_return
- startMs: 20667
  endMs: 24667
  text: Full speed again
