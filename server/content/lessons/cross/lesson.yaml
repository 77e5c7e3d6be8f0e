order: 2
title: Cross
thaiName: Mat Trong
category: punch
difficulty: 1
requiredXp: 0
baseXp: 100
styleWeights: { muay_mat: 1.5, muay_bouk: 1.2, muay_lak: 1.2 }
cameraSide: lead
introduction: The straight rear hand. Its power comes from the floor, through your hip and shoulder.
steps:
  - Start in your stance with both hands by your face.
  - Turn your rear heel out and drive that hip and shoulder forward.
  - Let the fist travel straight, while your lead hand covers your eyebrow.
  - Unwind straight back to your guard.
technique:
  noun: cross
  pluralNoun: crosses
  actions:
    - { kind: straight_punch, side: rear }
criteria:
  - id: arm_extension
    title: Arm reaches long
    description: The arm straightens fully, without locking the elbow.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: elbow_angle, limb: strike, phase: hold, statistic: max }
    range:
      low: { faulty: 105, good: 165, ideal: 177 }
    wording:
      target: Full reach
      good: Your arm reached its full length
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your arm stopped just short of full length
        clear: Your punch stopped short with the elbow bent
        severe: Your arm barely opened
        tip: Reach all the way. Pick a spot at arm’s length and touch it with your knuckles, without locking the elbow.

  - id: shoulder_turn
    title: Shoulder turns in
    description: The rear hip and shoulder turn through until your shoulders have swapped over.
    category: rotation
    weight: 1.5
    passThreshold: 60
    measurement: { metric: shoulder_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0, good: 0.58, ideal: 0.95 }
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
    description: The lead hand stays on your eyebrow while the punch is out.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak }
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

  - id: posture
    title: Stay tall
    description: You turn on the spot, with your head over your hips.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -27, good: -5, ideal: 2 }
      high: { ideal: 5, good: 13, faulty: 48 }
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
        clear: You fell in behind the punch
        severe: You folded forward at the waist
        tip: Turn on the spot. Picture a pole through your head and hips, and spin around it.

  - id: retraction
    title: Quick return
    description: The fist comes back as fast as it went out.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: retraction_time_ms }
    range:
      high: { ideal: 280, good: 450, faulty: 1270 }
    wording:
      target: On the way back
      good: Your hand came straight back
      notVisible: We couldn’t see you come back. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: Your hand was a little slow coming back
        clear: Your arm hung out after the punch
        severe: You left your arm out for over a second
        tip: Snap it back. Think of the return as part of the punch, and finish with your hand on your face.
