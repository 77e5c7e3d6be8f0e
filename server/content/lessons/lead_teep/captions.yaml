- startMs: 0
  endMs: 2800
  text: Full speed
- startMs: 2800
  endMs: 5167
  text: Slow motion
- startMs: 5167
  endMs: 7733
  criterion: knee_height
- startMs: 7733
  endMs: 9833
  criterion: leg_extension
- startMs: 9833
  endMs: 11967
  criterion: posture
- startMs: 11967
  endMs: 13967
  criterion: guard
- startMs: 13967
  endMs: 15567
  text: Slow motion
- startMs: 15567
  endMs: 17567
  criterion: retraction
- startMs: 17567
  endMs: 18467
  text: Slow motion
- startMs: 18467
  endMs: 22167
  text: Full speed again
