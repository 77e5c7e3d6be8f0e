order: 1
title: Jab
thaiName: Mat Na
category: punch
difficulty: 1
requiredXp: 0
baseXp: 100
styleWeights: { muay_mat: 1.5, muay_bouk: 1.2, muay_kiao: 1.3 }
cameraSide: rear
introduction: Your quickest punch. It finds the range, breaks their rhythm and sets up everything else.
steps:
  - Stand tall with one walking step between your feet and both hands by your face.
  - Send your lead fist straight out, turning the knuckles over.
  - Keep your rear hand on your cheek and your chin behind your shoulder.
  - Bring the fist back along the same line, as fast as it went.
technique:
  noun: jab
  pluralNoun: jabs
  actions:
    - { kind: straight_punch, side: lead }
criteria:
  - id: stance
    title: Balanced stance
    description: One walking step between your feet, front to back.
    category: stance
    weight: 1
    passThreshold: 60
    measurement: { metric: stance_width, phase: setup }
    range:
      low: { faulty: 0.05, good: 0.2, ideal: 0.48 }
      high: { ideal: 0.6, good: 0.8, faulty: 1.05 }
    wording:
      target: Stance length
      good: Your feet were a good step apart
      notVisible: We couldn’t see your feet clearly. Film side-on in good light, with the floor in frame.
      low:
        slight: Your feet were a little close together
        clear: Your feet were almost side by side
        severe: Your feet were side by side
        tip: Lengthen your stance. Take one walking step forward with your lead foot and start from there.
      high:
        slight: Your stance was a little long
        clear: Your stance was too long to check a kick from
        severe: Your feet were spread into a lunge
        tip: Shorten your stance. Bring your feet in until you can lift either leg without rocking.

  - id: arm_extension
    title: Arm reaches long
    description: The arm straightens fully, without locking the elbow.
    category: extension
    weight: 1.5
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

  - id: guard
    title: Rear hand covers
    description: The rear hand stays on your cheek while the punch is out.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak }
    range:
      high: { ideal: 0.15, good: 0.33, faulty: 0.98 }
    wording:
      target: Guard height
      good: Your rear hand stayed high
      notVisible: We couldn’t see your rear hand. Film with your rear side nearest the phone.
      high:
        slight: Your rear hand sat a little low
        clear: Your rear hand dropped to chest height
        severe: Your rear hand fell below your chest
        tip: Keep your rear hand up. Touch your cheek with it as the punch goes out. Try five slow ones.

  - id: posture
    title: Stay tall
    description: Your head stays over your hips as the punch lands.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -27, good: -5, ideal: 1 }
      high: { ideal: 4, good: 12, faulty: 44 }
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
        clear: Your head chased your fist
        severe: You folded forward at the waist
        tip: Stay tall. If you need more reach, step in with your feet and leave your head over your hips.

  - id: retraction
    title: Quick return
    description: The fist comes back as fast as it went out.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: retraction_time_ms }
    range:
      high: { ideal: 250, good: 370, faulty: 1270 }
    wording:
      target: On the way back
      good: Your hand came straight back
      notVisible: We couldn’t see you come back. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: Your hand was a little slow coming back
        clear: Your arm hung out after the punch
        severe: You left your arm out for over a second
        tip: Snap it back. Think of the return as part of the punch, and finish with your hand on your face.
