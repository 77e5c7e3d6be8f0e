- startMs: 0
  endMs: 2300
  text: Full speed
- startMs: 2300
  endMs: 4133
  text: Slow motion
- startMs: 4133
  endMs: 6267
  criterion: shoulder_turn
- startMs: 6267
  endMs: 8367
  criterion: arm_extension
- startMs: 8367
  endMs: 10467
  criterion: guard
- startMs: 10467
  endMs: 12467
  criterion: posture
- startMs: 12467
  endMs: 13667
  text: Slow motion
- startMs: 13667
  endMs: 15667
  criterion: retraction
- startMs: 15667
  endMs: 16367
  text: Slow motion
- startMs: 16367
  endMs: 19567
  text: Full speed again
