- startMs: 0
  endMs: 3800
  text: Full speed
- startMs: 3800
  endMs: 4700
  text: Slow motion
- startMs: 4700
  endMs: 6700
  criterion: stance
- startMs: 6700
  endMs: 7900
  text: Slow motion
- startMs: 7900
  endMs: 9900
  criterion: guard
- startMs: 9900
  endMs: 11100
  text: Slow motion
- startMs: 11100
  endMs: 13100
  criterion: elbow_height
- startMs: 13100
  endMs: 14300
  text: Slow motion
- startMs: 14300
  endMs: 16300
  criterion: posture
- startMs: 16300
  endMs: 17500
  text: Slow motion
- startMs: 17500
  endMs: 22200
  text: Full speed again
