order: 4
title: Lead hook
thaiName: Mat Wiang San
category: punch
difficulty: 3
requiredXp: 700
baseXp: 250
styleWeights: { muay_mat: 1.5, muay_bouk: 1.2 }
cameraSide: rear
introduction: A short, turning punch that goes around their guard. Your body throws it and the arm holds its shape.
steps:
  - From your guard, shift a little weight onto your lead leg.
  - Lift your lead elbow level with your fist, with the arm bent.
  - Turn your lead hip and shoulder through together.
  - Stop at the target and come straight back to your guard.
technique:
  noun: hook
  pluralNoun: hooks
  actions:
    - { kind: hook, side: lead }
criteria:
  - id: elbow_height
    title: Elbow level
    description: The elbow lifts to shoulder height, level with your fist.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: elbow_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: -0.4, good: -0.15, ideal: 0.04 }
      high: { ideal: 0.12, good: 0.25, faulty: 0.5 }
    wording:
      target: Elbow height
      good: Your elbow was level with your shoulder
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your elbow was a little low
        clear: Your elbow trailed well below your shoulder
        severe: Your elbow stayed down by your ribs
        tip: Lift your elbow. Make your forearm flat enough to balance a cup on as the hook lands.
      high:
        slight: Your elbow was a little high
        clear: Your elbow rose well above your shoulder
        severe: Your elbow pointed up over your head
        tip: Level your elbow. Keep it in line with your shoulder and your fist.

  - id: shoulder_turn
    title: Shoulder turns in
    description: Your body turns the punch, and the arm goes with it.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: shoulder_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0, good: 0.25, ideal: 0.85 }
    wording:
      target: Shoulder through
      good: Your lead shoulder turned through
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: Your lead shoulder stopped a little short of a full turn
        clear: Your lead shoulder turned only part of the way
        severe: Your shoulders stayed still and the hook was all arm
        tip: Let your body throw it. Hold your arm in the hook shape and move it only by turning your hip and shoulder.

  - id: posture
    title: Stay tall
    description: You turn around your spine, with your head over your hips.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -30, good: -6, ideal: 0 }
      high: { ideal: 3, good: 12, faulty: 44 }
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
        clear: You lunged after the hook
        severe: You folded forward at the waist
        tip: Turn on the spot. Picture a pole through your head and hips, and spin around it.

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

  - id: retraction
    title: Quick return
    description: The hook stops at the target and comes straight home.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: retraction_time_ms }
    range:
      high: { ideal: 250, good: 420, faulty: 1320 }
    wording:
      target: On the way back
      good: Your hand came straight back
      notVisible: We couldn’t see you come back. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: Your hand was a little slow coming back
        clear: You swung through and stayed open
        severe: You left your arm out for over a second
        tip: Stop at the target. End the hook in front of your nose and pull the hand straight back to your face.
