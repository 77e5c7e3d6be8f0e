order: 10
title: Switch kick
category: kick
difficulty: 3
requiredXp: 800
baseXp: 250
styleWeights: { muay_tae: 1.5, muay_femur: 1.2, muay_kiao: 1.5 }
cameraSide: rear
introduction: A quick swap of the feet loads your lead leg, so it kicks as hard as the rear one.
steps:
  - Skim your feet past each other in one small, quick switch.
  - As they land, rise onto the ball of the front foot and let it turn.
  - Turn the hip over and swing your shin across the ribs.
  - Come back to the stance you started from.
safetyNote: Warm up first, and always let your standing foot turn. Kicking over a planted foot twists the knee.
technique:
  noun: kick
  pluralNoun: kicks
  actions:
    - { kind: round_kick, side: lead, entry: switch }
criteria:
  - id: timing
    title: Quick switch
    description: A small, quick switch flows straight into the kick.
    category: stance
    weight: 1.5
    passThreshold: 60
    measurement: { metric: peak_interval_ms }
    range:
      high: { ideal: 450, good: 750, faulty: 1300 }
    wording:
      target: Switch and go
      good: Your switch flowed straight into the kick
      notVisible: We couldn’t see your feet clearly. Film side-on in good light, with the floor in frame.
      high:
        slight: You hesitated a little after the switch
        clear: You paused after the switch
        severe: You waited over a second after the switch
        tip: Switch and go. Skim your feet over the floor and strike the moment they land.

  - id: hip_turn
    title: Hip turns over
    description: The kicking hip rolls over and leads the leg.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: hip_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0, good: 0.25, ideal: 0.58 }
    wording:
      target: Hip through
      good: Your hip turned right over
      notVisible: We couldn’t see your hips clearly. Film side-on in good light, in close-fitting clothes.
      low:
        slight: Your hip stopped a little short of a full turn
        clear: Your hip turned only part of the way
        severe: Your hips stayed square
        tip: Turn the hip right over. Finish with your kicking hip pointing at the target. Try five slow ones, holding a wall.

  - id: pivot
    title: Standing foot pivots
    description: Up on the ball of your foot, with the heel turning towards the target.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: support_foot_pivot_ratio, limb: support, phase: hold, statistic: max }
    range:
      low: { faulty: -0.03, good: 0.1, ideal: 0.4 }
    wording:
      target: Toes turned out
      good: Your standing foot turned with the kick
      notVisible: We couldn’t see your feet clearly. Film side-on in good light, with the floor in frame.
      low:
        slight: Your standing foot stopped short of a full turn
        clear: Your standing foot barely turned
        severe: Your standing foot stayed planted
        tip: Turn your standing foot. Rise onto the ball and swing the heel towards the target. It protects your knee too.

  - id: kick_height
    title: Shin at rib height
    description: The shin swings across the ribs.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: ankle_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: -0.3, good: 0, ideal: 0.28 }
      high: { ideal: 0.36, good: 0.5, faulty: 0.8 }
    wording:
      target: Rib height
      good: Your kick reached rib height
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your kick landed just under the ribs
        clear: Your kick only reached thigh height
        severe: Your kick stayed down at the legs
        tip: Kick higher. Aim your knee at the ribs and let the shin follow it.
      high:
        slight: Your kick rose a little above the ribs
        clear: Your kick climbed to shoulder height
        severe: Your kick went up to head height
        tip: Bring it down to the ribs. Swing the shin across, just above the height of your own hip.

  - id: guard
    title: Rear hand covers
    description: One arm swings. The rear hand stays up to cover your face.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak }
    range:
      high: { ideal: 0.1, good: 0.35, faulty: 1.05 }
    wording:
      target: Guard height
      good: Your rear hand stayed high
      notVisible: We couldn’t see your rear hand. Film with your rear side nearest the phone.
      high:
        slight: Your rear hand sat a little low
        clear: Your rear hand dropped to chest height
        severe: Your rear hand fell below your chest
        tip: Keep your rear hand up. Touch your eyebrow with it as the kick leaves the floor. Try five slow ones.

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
