- startMs: 0
  endMs: 3200
  text: Full speed
- startMs: 3200
  endMs: 5033
  text: Slow motion
- startMs: 5033
  endMs: 7700
  criterion: arm_extension
- startMs: 7700
  endMs: 10367
  criterion: lead_hand_height
- startMs: 10367
  endMs: 13033
  criterion: guard
- startMs: 13033
  endMs: 15700
  criterion: posture
- startMs: 15700
  endMs: 17700
  criterion: stance
- startMs: 17700
  endMs: 18900
  text: Slow motion
- startMs: 18900
  endMs: 23000
  text: Full speed again
