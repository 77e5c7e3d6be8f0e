order: 13
title: Step-in knee
thaiName: Khao Yao
category: knee
difficulty: 2
requiredXp: 250
baseXp: 150
styleWeights: { muay_khao: 1.5, muay_bouk: 1.5 }
cameraSide: lead
introduction: The long knee. One step closes the distance and puts your moving weight behind the point.
steps:
  - Step forward with your lead foot.
  - Rise tall on that leg as the rear knee comes through.
  - Let the kneeing hip lead, with the heel tucked and the toes down.
  - Land back in your stance with your guard up.
technique:
  noun: knee
  pluralNoun: knees
  actions:
    - { kind: knee, side: rear, entry: step }
criteria:
  - id: hip_drive
    title: Hips drive forward
    description: Your hips travel past your standing foot.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: hip_forward_offset, limb: support, phase: peak, statistic: max }
    range:
      low: { faulty: -0.08, good: 0.08, ideal: 0.28 }
    wording:
      target: Hips through
      good: Your hips drove in behind the knee
      notVisible: We couldn’t see your hips clearly. Film side-on in good light, in close-fitting clothes.
      low:
        slight: Your hips stopped over your standing foot
        clear: Your hips stayed behind your standing foot
        severe: You sat back away from the knee
        tip: Push your hips through. Squeeze your glutes and send your belt at the target with the knee.

  - id: hip_turn
    title: Hip leads
    description: The kneeing hip comes through ahead of the other one.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: hip_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0.04, good: 0.24, ideal: 0.55 }
    wording:
      target: Hip through
      good: Your hip came through behind the knee
      notVisible: We couldn’t see your hips clearly. Film side-on in good light, in close-fitting clothes.
      low:
        slight: Your hip stopped a little short of a full turn
        clear: Your hip turned only part of the way
        severe: Your hips stayed square
        tip: Let that hip lead. Send the kneeing hip ahead of the other one, as if closing a door with it.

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

  - id: support_leg
    title: Tall on one leg
    description: The standing leg straightens as you rise into the strike.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: knee_angle, limb: support, phase: peak, statistic: max }
    range:
      low: { faulty: 115, good: 165, ideal: 178 }
    wording:
      target: Straight standing leg
      good: You stood tall on your standing leg
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your standing knee softened a little
        clear: You sank on your standing leg
        severe: Your standing leg buckled
        tip: Rise into it. Push the floor away and grow taller as the strike lands.

  - id: guard
    title: Lead hand covers
    description: The lead hand stays at your eyebrow while the knee is up.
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
        tip: Keep your lead hand up. Touch your eyebrow with it as the knee comes up. Try five slow ones.

  - id: stance_return
    title: Back to stance
    description: You finish in the stance you started from.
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
