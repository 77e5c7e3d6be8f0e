order: 20
title: Stance and guard
thaiName: Jot Muay
category: defence
difficulty: 1
requiredXp: 0
baseXp: 100
styleWeights: { muay_femur: 1.2, muay_lak: 1.5 }
cameraSide: rear
introduction: 'Everything starts and ends here: tall, balanced and covered, with either leg free to lift.'
steps:
  - Start with your arms down, and take one walking step forward with your lead foot.
  - Raise both hands to your eyebrows, with your elbows down.
  - Stand tall and tuck your chin.
  - Hold it for three seconds. A light rock from foot to foot is fine.
technique:
  noun: hold
  pluralNoun: holds
  actions:
    - { kind: stance }
criteria:
  - id: stance
    title: Balanced stance
    description: One walking step between your feet, front to back.
    category: stance
    weight: 1
    passThreshold: 60
    measurement: { metric: stance_width, phase: hold }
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

  - id: guard
    title: Hands up high
    description: Both hands are up at your eyebrows.
    category: guard
    weight: 1.5
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: near, phase: hold }
    range:
      high: { ideal: 0.1, good: 0.35, faulty: 0.7 }
    wording:
      target: Guard height
      good: Your guard stayed high
      notVisible: We couldn’t see your hands. Film side-on in good light.
      high:
        slight: Your guard sat a little low
        clear: Your guard was down at chest height
        severe: Your guard was below your chest
        tip: Hands up to your eyebrows. Touch them with your knuckles, then move your hands a fist’s width forward.

  - id: elbow_height
    title: Elbows down
    description: The elbows hang below your shoulders and cover your ribs.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: elbow_height, limb: near, phase: hold }
    range:
      high: { ideal: -0.36, good: -0.15, faulty: 0.1 }
    wording:
      target: Elbow height
      good: Your elbows stayed down over your ribs
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      high:
        slight: Your elbows lifted a little
        clear: Your elbows lifted and left your ribs open
        severe: Your elbows were above your shoulders
        tip: Drop your elbows. Relax your shoulders and let the elbows point at the floor.

  - id: posture
    title: Stand tall
    description: Your head is over your hips, with your chin tucked.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: hold }
    range:
      low: { faulty: -22, good: -8, ideal: 0 }
      high: { ideal: 4, good: 12, faulty: 28 }
    wording:
      target: Upright
      good: You stood tall
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little
        clear: You leaned back on your heels
        severe: You tipped a long way back
        tip: Stay over your hips. Tuck your chin and keep your weight between both feet.
      high:
        slight: Your head drifted forward a little
        clear: You crouched forward like a boxer
        severe: You folded forward at the waist
        tip: Stand tall. A crouch puts your head in range of knees, so lift your chest and just tuck your chin.
