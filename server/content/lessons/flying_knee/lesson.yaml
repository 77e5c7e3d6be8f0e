order: 15
title: Flying knee
thaiName: Khao Loi
category: knee
difficulty: 5
requiredXp: 2900
baseXp: 500
styleWeights: { muay_khao: 1.5, muay_bouk: 1.2, muay_kiao: 1.5 }
cameraSide: lead
introduction: A knee thrown from the air. Go up first, strike at the top of the jump and land ready to fight.
steps:
  - Step in and bend your knees to load the jump.
  - Jump straight up, not forward.
  - Drive the knee at the top of the jump, with the heel tucked in.
  - Land softly with your guard up.
safetyNote: Use a non-slip floor with clear space overhead. Skip this one if you have a knee or ankle injury.
technique:
  noun: knee
  pluralNoun: knees
  actions:
    - { kind: knee, entry: jump }
criteria:
  - id: jump_height
    title: Jump goes up
    description: Your hips rise well clear of their standing height.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: hip_rise, phase: peak, statistic: max }
    range:
      low: { faulty: 0.1, good: 0.35, ideal: 0.75 }
    wording:
      target: Jump height
      good: You got well off the floor
      notVisible: We couldn’t see your hips clearly. Film side-on in good light, in close-fitting clothes.
      low:
        slight: Your jump was a little low
        clear: Your jump stayed low
        severe: You barely left the floor
        tip: Go up first. Bend both knees and jump for the ceiling, then add the knee.

  - id: knee_height
    title: Knee drives high
    description: The knee reaches stomach height.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: knee_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: -0.2, good: 0, ideal: 0.2 }
    wording:
      target: Knee height
      good: Your knee reached the stomach
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your knee stopped just under hip height
        clear: Your knee stayed at thigh height
        severe: Your knee barely came up
        tip: Drive it higher. Hold a hand out level with your stomach and knee up into it, then do it with your guard up.

  - id: knee_fold
    title: Heel tucked in
    description: The heel folds towards your seat to make a sharp point.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: knee_angle, limb: strike, phase: peak, statistic: min }
    range:
      high: { ideal: 48, good: 80, faulty: 115 }
    wording:
      target: Heel tucked
      good: Your leg folded into a sharp point
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      high:
        slight: Your heel hung a little loose
        clear: Your shin dangled and blunted the knee
        severe: Your leg swung open
        tip: Tuck your heel. Pull it towards your seat and point your toes at the floor.

  - id: guard
    title: Guard stays up
    description: The hand opposite the knee stays at your eyebrow.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak }
    range:
      high: { ideal: 0.1, good: 0.35, faulty: 1.05 }
    wording:
      target: Guard height
      good: Your opposite hand stayed high
      notVisible: We couldn’t see your covering hand. Film with your kneeing leg furthest from the phone.
      high:
        slight: Your opposite hand sat a little low
        clear: Your opposite hand dropped to chest height
        severe: Your opposite hand fell below your chest
        tip: Keep your opposite hand up. Touch your eyebrow with it as the knee comes up. Try five slow ones.

  - id: posture
    title: Balanced landing
    description: You land upright and ready to fight.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: landing }
    range:
      low: { faulty: -35, good: -15, ideal: -1 }
      high: { ideal: 6, good: 20, faulty: 40 }
    wording:
      target: Upright
      good: You landed upright
      notVisible: We couldn’t see you land. Stay in frame and keep filming for two seconds after your last rep.
      low:
        slight: You leaned back a little
        clear: You tipped back on landing
        severe: You tipped a long way back
        tip: Land over your feet. Bring your chest forward again on the way down.
      high:
        slight: Your head drifted forward a little
        clear: You pitched forward on landing
        severe: You folded forward at the waist
        tip: Land softly. Bend your knees and keep your chest up as your feet touch down.
