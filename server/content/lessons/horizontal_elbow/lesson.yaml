order: 16
title: Horizontal elbow
thaiName: Sok Tat
category: elbow
difficulty: 1
requiredXp: 0
baseXp: 100
styleWeights: { muay_sok: 1.5 }
cameraSide: lead
introduction: The rear elbow, cutting straight across. It is short and sharp, and your body’s turn drives it.
steps:
  - From your guard, lift your rear elbow to shoulder height.
  - Fold the arm tight, with the hand loose.
  - Turn your hip and shoulder to slice the point across.
  - Keep your lead hand on your forehead, and return to your guard.
technique:
  noun: strike
  pluralNoun: strikes
  actions:
    - { kind: elbow, side: rear }
criteria:
  - id: arm_fold
    title: Arm folded tight
    description: The hand stays near your shoulder, so the point of the elbow lands.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_shoulder_distance, limb: strike, phase: peak, statistic: min }
    range:
      high: { ideal: 0.2, good: 0.5, faulty: 0.8 }
    wording:
      target: Hand tucked in
      good: Your arm stayed folded tight
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      high:
        slight: Your arm opened a little
        clear: Your arm opened and led with the forearm
        severe: Your arm swung wide open
        tip: Fold the arm tight. Keep your hand loose and close to your shoulder, and hit with the point.

  - id: elbow_height
    title: Elbow level
    description: The elbow travels level with your shoulder.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: elbow_height, limb: strike, phase: peak }
    range:
      low: { faulty: -0.35, good: -0.1, ideal: 0.06 }
      high: { ideal: 0.16, good: 0.3, faulty: 0.55 }
    wording:
      target: Elbow height
      good: Your elbow cut across at shoulder height
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your elbow was a little low
        clear: Your elbow skimmed across at chest height
        severe: Your elbow stayed down by your ribs
        tip: Lift it level with your shoulder. Raise the elbow first, then turn.
      high:
        slight: Your elbow was a little high
        clear: Your elbow rose well above your shoulder
        severe: Your elbow pointed up over your head
        tip: Keep it level. Picture sliding your elbow along a shelf at shoulder height.

  - id: shoulder_turn
    title: Shoulder turns in
    description: The rear hip and shoulder turn together behind the elbow.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: shoulder_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0.1, good: 0.4, ideal: 0.95 }
    wording:
      target: Shoulder through
      good: Your rear shoulder turned through
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: Your rear shoulder stopped a little short of a full turn
        clear: Your rear shoulder turned only part of the way
        severe: Your shoulders stayed still and the elbow was all arm
        tip: Turn hip and shoulder together. Pivot on your rear foot as you would for a cross.

  - id: guard
    title: Lead hand covers
    description: The lead hand stays on your forehead, because you are in elbow range too.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak }
    range:
      high: { ideal: 0.05, good: 0.3, faulty: 0.9 }
    wording:
      target: Guard height
      good: Your lead hand stayed high
      notVisible: We couldn’t see your lead hand. Film with your lead side nearest the phone.
      high:
        slight: Your lead hand sat a little low
        clear: Your lead hand dropped to chest height
        severe: Your lead hand fell below your chest
        tip: Keep your lead hand up. Touch your forehead with it as the elbow goes in. Try five slow ones.

  - id: posture
    title: Stay tall
    description: You stay upright and let your feet find the range.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -25, good: -10, ideal: -1 }
      high: { ideal: 4, good: 15, faulty: 35 }
    wording:
      target: Upright
      good: You stayed tall
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little
        clear: You leaned away from the strike
        severe: You tipped a long way back
        tip: Stay over your hips. Tuck your chin and keep your weight between both feet.
      high:
        slight: Your head drifted forward a little
        clear: You dived in to reach
        severe: You folded forward at the waist
        tip: Get close with your feet. Elbows are short, so step into range and keep your head over your hips.
