- startMs: 0
  endMs: 2500
  text: Full speed
- startMs: 2500
  endMs: 4400
  text: Slow motion
- startMs: 4400
  endMs: 6900
  criterion: stance
- startMs: 6900
  endMs: 9033
  criterion: head_retreat
- startMs: 9033
  endMs: 11167
  criterion: posture
- startMs: 11167
  endMs: 13167
  criterion: guard
- startMs: 13167
  endMs: 14600
  text: Slow motion
- startMs: 14600
  endMs: 16600
  criterion: retraction
- startMs: 16600
  endMs: 17300
  text: Slow motion
- startMs: 17300
  endMs: 20700
  text: Full speed again
