order: 6
title: Lead teep
category: kick
difficulty: 1
requiredXp: 0
baseXp: 100
styleWeights: { muay_tae: 1.2, muay_femur: 1.5, muay_kiao: 1.3 }
cameraSide: rear
introduction: The push kick is the jab of the legs. It keeps them at your range and stops them walking in.
steps:
  - Shift your weight onto your rear leg.
  - Lift your lead knee above your hip.
  - Push the ball of your foot through the target, hips in and shoulders a little back.
  - Pull the knee back and set the foot down in your stance.
technique:
  noun: teep
  pluralNoun: teeps
  actions:
    - { kind: teep, side: lead }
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
    weight: 1.5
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

  - id: retraction
    title: Quick return
    description: The foot comes back and down before it can be caught.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: retraction_time_ms }
    range:
      high: { ideal: 280, good: 580, faulty: 1730 }
    wording:
      target: On the way back
      good: Your foot came straight back down
      notVisible: We couldn’t see you come back. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: Your foot was a little slow coming down
        clear: Your foot hung out long enough to be caught
        severe: You left your leg out for well over a second
        tip: Pull it back. Bring the knee back in as fast as you pushed it out, then set the foot down.
