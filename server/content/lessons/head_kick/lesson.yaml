order: 11
title: High round kick
thaiName: Te Kan Kho
category: kick
difficulty: 5
requiredXp: 2500
baseXp: 500
styleWeights: { muay_tae: 1.5, muay_femur: 1.2 }
cameraSide: lead
introduction: The round kick taken up to the neck. The height comes from a full pivot and a loose hip.
steps:
  - Rise high on the ball of your lead foot and turn the heel to the target.
  - Turn your rear hip right over and let the leg climb.
  - Lean back only as far as you need, with your eyes on the target.
  - Bring the leg back down into your stance.
safetyNote: Warm up and stretch first, clear the space around you, and kick only as high as you can control.
technique:
  noun: kick
  pluralNoun: kicks
  actions:
    - { kind: round_kick, side: rear }
criteria:
  - id: kick_height
    title: Shin at neck height
    description: The kick climbs to the neck, under control.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: ankle_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0.25, good: 0.5, ideal: 0.68 }
    wording:
      target: Neck height
      good: Your kick reached neck height
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your kick stopped at shoulder height
        clear: Your kick stalled at the ribs
        severe: Your kick stayed at the waist or lower
        tip: Build the height gradually. Warm up your hips, then raise your target a hand’s width at a time.

  - id: hip_turn
    title: Hip turns over
    description: The kicking hip rolls over and leads the leg.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: hip_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0.02, good: 0.35, ideal: 0.58 }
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
      low: { faulty: 0.05, good: 0.22, ideal: 0.52 }
    wording:
      target: Toes turned out
      good: Your standing foot turned with the kick
      notVisible: We couldn’t see your feet clearly. Film side-on in good light, with the floor in frame.
      low:
        slight: Your standing foot stopped short of a full turn
        clear: Your standing foot barely turned
        severe: Your standing foot stayed planted
        tip: Turn your standing foot. Rise onto the ball and swing the heel towards the target. It protects your knee too.

  - id: posture
    title: Controlled lean
    description: You lean back only as far as the kick needs.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -75, good: -55, ideal: -40 }
      high: { ideal: -26, good: -10, faulty: 8 }
    wording:
      target: Lean range
      good: You leaned back just enough
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little too far
        clear: You threw your body back to gain height
        severe: Your body dropped flat
        tip: Lift with the hip. Keep your eyes on the target, and kick only as high as you can without falling away.
      high:
        slight: You were a little too upright
        clear: Your shoulders stayed forward and blocked the hip
        severe: You hunched over the kick
        tip: Let your shoulders go back. A little lean gives your hip the room to lift.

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
