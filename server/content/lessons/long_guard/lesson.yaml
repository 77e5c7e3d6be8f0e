order: 22
title: Long guard
category: defence
difficulty: 2
requiredXp: 450
baseXp: 150
styleWeights: { muay_khao: 1.3, muay_sok: 1.2, muay_femur: 1.2 }
cameraSide: rear
introduction: A long lead arm keeps a puncher away and sets up your knees and elbows.
steps:
  - From your guard, reach your lead arm out at face height.
  - Keep the elbow soft and your chin behind that shoulder.
  - Shield your face with your rear hand.
  - Hold it for two seconds, then return to your guard.
technique:
  noun: hold
  pluralNoun: holds
  actions:
    - { kind: long_guard, side: lead }
criteria:
  - id: arm_extension
    title: Long lead arm
    description: The lead arm is long, with a soft elbow.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: elbow_angle, limb: strike, phase: hold }
    range:
      low: { faulty: 100, good: 135, ideal: 165 }
    wording:
      target: Long arm
      good: Your lead arm stayed long
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your lead arm was a little short
        clear: Your lead arm bent and gave up the space
        severe: Your lead arm collapsed
        tip: Make the arm long. Reach as if resting your palm on their forehead.

  - id: lead_hand_height
    title: Reach at face height
    description: The lead hand is level with their face.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: strike, phase: hold }
    range:
      high: { ideal: 0.03, good: 0.3, faulty: 0.65 }
    wording:
      target: Face height
      good: Your lead hand stayed at face height
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      high:
        slight: Your lead hand was a little low
        clear: Your lead arm pointed at the chest
        severe: Your lead arm pointed at the stomach
        tip: Reach at face height. Lift your hand until your shoulder covers your chin.

  - id: guard
    title: Rear hand covers
    description: The rear hand shields your face behind the long arm.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: hold }
    range:
      high: { ideal: 0.05, good: 0.3, faulty: 0.9 }
    wording:
      target: Guard height
      good: Your rear hand stayed high
      notVisible: We couldn’t see your rear hand. Film with your rear side nearest the phone.
      high:
        slight: Your rear hand sat a little low
        clear: Your rear hand dropped to chest height
        severe: Your rear hand fell below your chest
        tip: Keep your rear hand up. Rest it on your forehead for as long as the lead arm is out.

  - id: posture
    title: Hold your ground
    description: You hold your ground, with your chin behind your shoulder.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: hold }
    range:
      low: { faulty: -28, good: -10, ideal: -1 }
      high: { ideal: 4, good: 15, faulty: 32 }
    wording:
      target: Upright
      good: You stayed tall
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little
        clear: You leaned away behind your arm
        severe: You tipped a long way back
        tip: Stay over your hips. Tuck your chin and keep your weight between both feet.
      high:
        slight: Your head drifted forward a little
        clear: You leaned in on your lead arm
        severe: You folded forward at the waist
        tip: Stay tall. Let the arm make the distance and keep your head over your hips.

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
