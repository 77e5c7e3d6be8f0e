order: 21
title: Lead shin check
thaiName: Bang
category: defence
difficulty: 1
requiredXp: 0
baseXp: 100
styleWeights: { muay_tae: 1.2, muay_femur: 1.2, muay_lak: 1.5 }
cameraSide: lead
introduction: Block a round kick with your shin. Knee and elbow meet to make one wall.
steps:
  - Shift your weight onto your rear leg.
  - Lift your lead knee up to your elbow, with the shin turned slightly out.
  - Stay tall, with both hands high.
  - Put the foot straight back down.
technique:
  noun: check
  pluralNoun: checks
  actions:
    - { kind: check, side: lead }
criteria:
  - id: knee_height
    title: Knee up to the hip
    description: The checking knee comes up to hip height.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: knee_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: -0.27, good: -0.03, ideal: 0.18 }
    wording:
      target: Knee height
      good: Your knee came up to hip height
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your knee stopped a little under hip height
        clear: Your knee stayed too low to block a body kick
        severe: Your foot barely left the floor
        tip: Lift the knee to your hip. Bring it up in one quick move, as if stepping over a high fence.

  - id: knee_elbow_gap
    title: Knee meets elbow
    description: Knee and elbow close the gap over your ribs.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: knee_elbow_gap, limb: strike, phase: peak, statistic: min }
    range:
      high: { ideal: 0.18, good: 0.45, faulty: 0.9 }
    wording:
      target: Knee to elbow
      good: Your knee and elbow closed the gap
      notVisible: We couldn’t see your lead elbow. Film with your lead side nearest the phone.
      high:
        slight: You left a small gap between knee and elbow
        clear: You left your ribs open between knee and elbow
        severe: Your knee and elbow were far apart
        tip: Close the gap. Bring your knee up to your elbow, not your elbow down to your knee.

  - id: guard
    title: Hands stay high
    description: Both hands stay at your face while the leg blocks.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: near, phase: peak }
    range:
      high: { ideal: 0.1, good: 0.4, faulty: 0.75 }
    wording:
      target: Guard height
      good: Your guard stayed high
      notVisible: We couldn’t see your hands. Film side-on in good light.
      high:
        slight: Your guard sat a little low
        clear: Your guard was down at chest height
        severe: Your guard was below your chest
        tip: Keep your hands high. Let your shin take the kick, and never reach down for it.

  - id: posture
    title: Stay tall
    description: You stand tall on one leg.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -30, good: -12, ideal: -2 }
      high: { ideal: 4, good: 15, faulty: 35 }
    wording:
      target: Upright
      good: You stayed tall
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little
        clear: You tipped backward
        severe: You tipped a long way back
        tip: Stay over your standing foot. Tighten your stomach and meet the kick, or it will knock you over.
      high:
        slight: Your head drifted forward a little
        clear: You bent forward to meet your knee
        severe: You folded forward at the waist
        tip: Stand tall. Lift the knee to you, and keep your head over your standing foot.

  - id: retraction
    title: Foot straight down
    description: The foot goes straight back down after the block.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: retraction_time_ms }
    range:
      high: { ideal: 280, good: 700, faulty: 1300 }
    wording:
      target: On the way back
      good: Your foot came straight back down
      notVisible: We couldn’t see you come back. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: Your foot was a little slow coming down
        clear: Your leg hovered after the block
        severe: You stayed on one leg for well over a second
        tip: Block, then foot down. Put it back where it started, so you are ready to kick.
