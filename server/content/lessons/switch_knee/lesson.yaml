order: 14
title: Switch knee
category: knee
difficulty: 3
requiredXp: 900
baseXp: 250
styleWeights: { muay_khao: 1.5, muay_bouk: 1.2, muay_kiao: 1.5 }
cameraSide: rear
introduction: Swap your feet and fire the lead knee. It arrives from the side they are not watching.
steps:
  - Skim your feet past each other in one small, quick switch.
  - Drive the knee that is now behind up and forward.
  - Push your hips through, with your shoulders back and your rear hand high.
  - Come back to the stance you started from.
technique:
  noun: knee
  pluralNoun: knees
  actions:
    - { kind: knee, side: lead, entry: switch }
criteria:
  - id: timing
    title: Quick switch
    description: A small, quick switch flows straight into the knee.
    category: stance
    weight: 1.5
    passThreshold: 60
    measurement: { metric: peak_interval_ms }
    range:
      high: { ideal: 420, good: 700, faulty: 1200 }
    wording:
      target: Switch and go
      good: Your switch flowed straight into the knee
      notVisible: We couldn’t see your feet clearly. Film side-on in good light, with the floor in frame.
      high:
        slight: You hesitated a little after the switch
        clear: You paused after the switch
        severe: You waited over a second after the switch
        tip: Switch and go. Skim your feet over the floor and strike the moment they land.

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

  - id: hip_drive
    title: Hips drive forward
    description: Your hips travel past your standing foot.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: hip_forward_offset, limb: support, phase: peak, statistic: max }
    range:
      low: { faulty: -0.12, good: 0.05, ideal: 0.25 }
    wording:
      target: Hips through
      good: Your hips drove in behind the knee
      notVisible: We couldn’t see your hips clearly. Film side-on in good light, in close-fitting clothes.
      low:
        slight: Your hips stopped over your standing foot
        clear: Your hips stayed behind your standing foot
        severe: You sat back away from the knee
        tip: Push your hips through. Squeeze your glutes and send your belt at the target with the knee.

  - id: posture
    title: Shoulders back
    description: Hips in and shoulders a little back, with your chin down.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -62, good: -30, ideal: -22 }
      high: { ideal: -18, good: -8, faulty: 8 }
    wording:
      target: Lean range
      good: You leaned back just enough
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little too far
        clear: You fell away from the knee
        severe: You toppled a long way back
        tip: Lean back less. Keep your chin down and your stomach tight, so the knee goes forward and you stay balanced.
      high:
        slight: You were a little too upright
        clear: Your shoulders didn’t go back
        severe: You hunched over the knee
        tip: Let your shoulders go back. Push your hips at the target and your upper body will balance them.

  - id: guard
    title: Rear hand covers
    description: The rear hand stays at your eyebrow while the knee is up.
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
        tip: Keep your rear hand up. Touch your eyebrow with it as the knee comes up. Try five slow ones.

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
