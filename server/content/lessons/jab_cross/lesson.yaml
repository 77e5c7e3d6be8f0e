order: 3
title: Jab-cross
thaiName: Mat Na, Mat Trong
category: punch
difficulty: 2
requiredXp: 200
baseXp: 150
styleWeights: { muay_mat: 1.5, muay_bouk: 1.5 }
cameraSide: lead
introduction: The first combination every fighter learns. The jab blinds them and the cross lands behind it.
steps:
  - Throw a full jab from your stance.
  - As the jab comes home, turn your rear hip and send the cross.
  - 'Keep one rhythm: one-two, with no pause.'
  - Finish tall, with both hands back at your face.
technique:
  noun: combination
  pluralNoun: combinations
  actions:
    - { kind: straight_punch, side: lead }
    - { kind: straight_punch, side: rear }
criteria:
  - id: arm_extension
    title: Jab reaches long
    description: The jab straightens fully before the cross starts.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: elbow_angle, limb: strike, phase: hold, statistic: max }
    range:
      low: { faulty: 105, good: 165, ideal: 177 }
    wording:
      target: Full reach
      good: Your jab reached its full length
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your jab stopped just short of full length
        clear: You cut the jab short
        severe: Your jab barely opened
        tip: Finish the jab first. Make it a real punch at full length, then let the cross go.

  - id: shoulder_turn
    title: Shoulder turns in
    description: The rear hip and shoulder turn through until your shoulders have swapped over.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement:
      { metric: shoulder_rotation_ratio, limb: strike, phase: peak, statistic: max, actionIndex: 1 }
    range:
      low: { faulty: 0.3, good: 0.6, ideal: 1.15 }
    wording:
      target: Shoulder through
      good: Your rear shoulder turned through
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: Your rear shoulder stopped a little short of a full turn
        clear: Your rear shoulder turned only part of the way
        severe: Your shoulders stayed still and the punch was all arm
        tip: 'Turn your shoulder through. Start from the floor: rear heel, then hip, then shoulder, until it is ahead of the other one.'

  - id: guard
    title: Lead hand covers
    description: The jab hand is back at your face when the cross lands.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak, actionIndex: 1 }
    range:
      high: { ideal: 0.15, good: 0.33, faulty: 0.98 }
    wording:
      target: Guard height
      good: Your lead hand stayed high
      notVisible: We couldn’t see your lead hand. Film with your lead side nearest the phone.
      high:
        slight: Your lead hand sat a little low
        clear: Your lead hand dropped to chest height
        severe: Your lead hand fell below your chest
        tip: Keep your lead hand up. Touch your eyebrow with it as the punch goes out. Try five slow ones.

  - id: timing
    title: One-two rhythm
    description: The cross follows the jab with no pause.
    category: recovery
    weight: 1.5
    passThreshold: 60
    measurement: { metric: peak_interval_ms, actionIndex: 1 }
    range:
      high: { ideal: 260, good: 500, faulty: 900 }
    wording:
      target: One-two
      good: Your cross came right behind the jab
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      high:
        slight: Your cross came a little late
        clear: You paused between the punches
        severe: Your jab and cross were two separate punches
        tip: Make it one rhythm. Say “one-two” out loud, and start the cross as the jab starts back.

  - id: posture
    title: Finish tall
    description: You finish the cross with your head over your hips.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak, actionIndex: 1 }
    range:
      low: { faulty: -27, good: -5, ideal: 2 }
      high: { ideal: 5, good: 13, faulty: 48 }
    wording:
      target: Upright
      good: You finished tall
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little
        clear: You leaned away from the strike
        severe: You tipped a long way back
        tip: Stay over your hips. Tuck your chin and keep your weight between both feet.
      high:
        slight: Your head drifted forward a little
        clear: Your weight spilled over your front foot
        severe: You folded forward at the waist
        tip: Turn on the spot. Picture a pole through your head and hips, and spin around it.
