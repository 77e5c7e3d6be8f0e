order: 7
title: Rear teep
category: kick
difficulty: 2
requiredXp: 350
baseXp: 150
styleWeights: { muay_tae: 1.2, muay_femur: 1.5 }
cameraSide: lead
introduction: The heavier push kick. It takes longer to arrive, and it carries your whole weight.
steps:
  - Shift your weight onto your lead leg.
  - Bring your rear knee through and up above your hip.
  - Drive your hips forward and push the leg out straight.
  - Pull it back and put the foot where it came from.
technique:
  noun: teep
  pluralNoun: teeps
  actions:
    - { kind: teep, side: rear }
criteria:
  - id: knee_height
    title: Knee lifts first
    description: The knee comes up above your hip before the foot goes out.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: knee_height, limb: strike, phase: load, statistic: max }
    range:
      low: { faulty: -0.2, good: 0.05, ideal: 0.36 }
    wording:
      target: Knee height
      good: Your knee came up high before the push
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your knee only just reached hip height
        clear: Your knee stayed below your hip
        severe: Your leg swung up from the floor
        tip: Knee up first, then push. Lift it towards your chest, pause, and only then send the foot out.

  - id: leg_extension
    title: Leg pushes through
    description: The leg straightens right through the target.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: knee_angle, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 100, good: 160, ideal: 177 }
    wording:
      target: Full push
      good: Your leg pushed all the way out
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your leg stopped just short of straight
        clear: Your leg stayed bent
        severe: Your leg barely opened
        tip: Push all the way through. Stand a little further back and reach for the target with the ball of your foot.

  - id: hip_drive
    title: Hips drive forward
    description: Your hips travel past your standing foot.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: hip_forward_offset, limb: support, phase: peak, statistic: max }
    range:
      low: { faulty: -0.12, good: 0.08, ideal: 0.35 }
    wording:
      target: Hips through
      good: Your hips drove in behind the teep
      notVisible: We couldn’t see your hips clearly. Film side-on in good light, in close-fitting clothes.
      low:
        slight: Your hips stopped over your standing foot
        clear: Your hips stayed behind your standing foot
        severe: You sat back away from the teep
        tip: Push your hips through. Squeeze your glutes and send your belt at the target with the teep.

  - id: posture
    title: Shoulders back
    description: Hips in and shoulders a little back, with your chin down.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -62, good: -30, ideal: -22 }
      high: { ideal: -17, good: -5, faulty: 12 }
    wording:
      target: Lean range
      good: You leaned back just enough
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little too far
        clear: You fell away from the teep
        severe: You toppled a long way back
        tip: Lean back less. Keep your chin down and your stomach tight, so the teep goes forward and you stay balanced.
      high:
        slight: You were a little too upright
        clear: Your shoulders didn’t go back
        severe: You hunched over the teep
        tip: Let your shoulders go back. Push your hips at the target and your upper body will balance them.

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
