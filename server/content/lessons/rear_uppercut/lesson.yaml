order: 5
title: Rear uppercut
thaiName: Mat Soei
category: punch
difficulty: 4
requiredXp: 1500
baseXp: 400
styleWeights: { muay_mat: 1.5, muay_bouk: 1.2 }
cameraSide: lead
introduction: A close-range punch that rises between their gloves. Your legs and hip lift it.
steps:
  - Dip your knees a little, with both hands still high.
  - Turn your rear hip up and in.
  - Drive the fist up with the arm bent and your palm facing you.
  - Stop at chin height and return to your guard.
technique:
  noun: uppercut
  pluralNoun: uppercuts
  actions:
    - { kind: uppercut, side: rear }
criteria:
  - id: arm_bend
    title: Arm stays bent
    description: The arm keeps roughly a right angle as it rises.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: elbow_angle, limb: strike, phase: peak }
    range:
      low: { faulty: 38, good: 60, ideal: 78 }
      high: { ideal: 98, good: 120, faulty: 155 }
    wording:
      target: Bent arm
      good: Your arm kept its bend
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your arm was a little cramped
        clear: Your fist stayed too close to your own face
        severe: Your arm stayed folded shut
        tip: Give it room. Open the arm to a right angle and aim a forearm’s length in front of your chin.
      high:
        slight: Your arm opened a little too far
        clear: Your arm opened into a scoop
        severe: Your arm swung up straight
        tip: Keep the bend. Fix your elbow at a right angle and lift the punch with your legs.

  - id: shoulder_turn
    title: Shoulder turns in
    description: The rear hip and shoulder turn up into the punch.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: shoulder_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0.1, good: 0.35, ideal: 0.85 }
    wording:
      target: Shoulder through
      good: Your rear shoulder turned through
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: Your rear shoulder stopped a little short of a full turn
        clear: Your rear shoulder turned only part of the way
        severe: Your shoulders stayed still and the uppercut was all arm
        tip: Turn up into it. Drive your rear hip forward and let it carry the shoulder and fist.

  - id: wind_up
    title: No wind-up
    description: The fist starts from your guard, without dropping to your waist.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: strike, phase: load, statistic: max }
    range:
      high: { ideal: 0.45, good: 0.8, faulty: 1.15 }
    wording:
      target: Lowest point
      good: Your fist went up without a wind-up
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      high:
        slight: Your fist dipped a little far before the punch
        clear: Your fist dropped to your waist before the punch
        severe: Your fist swung down past your hip before the punch
        tip: Dip your knees, not your hand. Keep the fist above your ribs and let your legs load the punch.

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
    description: Your chest stays over your hips.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -28, good: -10, ideal: 0 }
      high: { ideal: 6, good: 18, faulty: 35 }
    wording:
      target: Upright
      good: You stayed tall
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little
        clear: You arched back with the punch
        severe: You tipped a long way back
        tip: Stay over your hips. Tuck your chin and keep your weight between both feet.
      high:
        slight: Your head drifted forward a little
        clear: You fell in behind the punch
        severe: You folded forward at the waist
        tip: Turn on the spot. Picture a pole through your head and hips, and spin around it.
