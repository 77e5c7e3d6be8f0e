order: 9
title: Low kick
thaiName: Te Kha
category: kick
difficulty: 2
requiredXp: 200
baseXp: 150
styleWeights: { muay_mat: 1.3, muay_tae: 1.5, muay_femur: 1.2, muay_bouk: 1.5 }
cameraSide: lead
introduction: A round kick to the thigh. A few good ones take away their stance and their power.
steps:
  - Step your lead foot out, with the toes pointing outward.
  - Let that knee bend and turn your rear hip in.
  - Chop the shin into the thigh, with your lead hand at your face.
  - Put the foot back where it came from.
safetyNote: Warm up first, and always let your standing foot turn. Kicking over a planted foot twists the knee.
technique:
  noun: kick
  pluralNoun: kicks
  actions:
    - { kind: round_kick, side: rear }
criteria:
  - id: hip_turn
    title: Hip turns in
    description: The kicking hip turns in behind the shin.
    category: rotation
    weight: 1.5
    passThreshold: 60
    measurement: { metric: hip_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0.04, good: 0.3, ideal: 0.58 }
    wording:
      target: Hip through
      good: Your hip turned in behind the kick
      notVisible: We couldn’t see your hips clearly. Film side-on in good light, in close-fitting clothes.
      low:
        slight: Your hip stopped a little short of a full turn
        clear: Your hip turned only part of the way
        severe: Your hips stayed square
        tip: Step out and turn the hip in. Swing the leg around from the side, not up from underneath like a football.

  - id: pivot
    title: Standing foot turns
    description: The standing foot points outward, so the hip can follow.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: support_foot_pivot_ratio, limb: support, phase: hold, statistic: max }
    range:
      low: { faulty: -0.14, good: 0.2, ideal: 0.42 }
    wording:
      target: Toes turned out
      good: Your standing foot turned with the kick
      notVisible: We couldn’t see your feet clearly. Film side-on in good light, with the floor in frame.
      low:
        slight: Your standing foot stopped short of a full turn
        clear: Your standing foot barely turned
        severe: Your standing foot stayed planted
        tip: Point your standing foot outward. Step onto it already turned. It protects your knee too.

  - id: kick_height
    title: Shin at thigh height
    description: The shin lands between the knee and the hip.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: ankle_height, limb: strike, phase: peak }
    range:
      low: { faulty: -0.75, good: -0.55, ideal: -0.36 }
      high: { ideal: -0.26, good: -0.08, faulty: 0.42 }
    wording:
      target: Thigh height
      good: Your kick landed at thigh height
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your kick landed a little below the knee
        clear: Your kick landed down at the calf
        severe: Your kick swept the floor
        tip: Aim above the knee. Pick a spot halfway up the thigh and put your shin through it.
      high:
        slight: Your kick rose to hip height
        clear: Your kick climbed to the waist
        severe: Your kick went up to the ribs or higher
        tip: Bring it down to the thigh. Bend your standing knee and chop slightly downward.

  - id: guard
    title: Lead hand covers
    description: One arm swings. The lead hand stays up to cover your face.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak }
    range:
      high: { ideal: 0.1, good: 0.35, faulty: 1.05 }
    wording:
      target: Guard height
      good: Your lead hand stayed high
      notVisible: We couldn’t see your lead hand. Film with your lead side nearest the phone.
      high:
        slight: Your lead hand sat a little low
        clear: Your lead hand dropped to chest height
        severe: Your lead hand fell below your chest
        tip: Keep your lead hand up. Touch your eyebrow with it as the kick leaves the floor. Try five slow ones.

  - id: stance_return
    title: Back to stance
    description: The foot goes back to where it came from.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: stance_return_error, limb: strike, phase: reset, statistic: min }
    range:
      high: { ideal: 0.02, good: 0.2, faulty: 0.85 }
    wording:
      target: Starting stance
      good: You came back to your stance
      notVisible: We couldn’t see you settle. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: You finished a little out of your stance
        clear: Your feet didn’t get back to your stance
        severe: You finished a full step out of your stance
        tip: Finish where you started. Mark your stance on the floor and put your feet back on the marks after every rep.
