- startMs: 0
  endMs: 3100
  text: Full speed
- startMs: 3100
  endMs: 5767
  text: Slow motion
- startMs: 5767
  endMs: 7833
  criterion: pivot
- startMs: 7833
  endMs: 9900
  criterion: hip_turn
- startMs: 9900
  endMs: 11967
  criterion: kick_height
- startMs: 11967
  endMs: 14033
  criterion: posture
- startMs: 14033
  endMs: 16000
  criterion: guard
- startMs: 16000
  endMs: 18667
  text: Slow motion
- startMs: 18667
  endMs: 20633
  criterion: stance_return
- startMs: 20633
  endMs: 24633
  text: Full speed again
