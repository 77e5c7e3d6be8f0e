order: 24
title: Check and return
category: defence
difficulty: 4
requiredXp: 2000
baseXp: 400
styleWeights: { muay_femur: 1.2, muay_lak: 1.5 }
cameraSide: lead
introduction: Block their kick and answer with your own before they have their foot back.
steps:
  - Lift your lead knee into a full check, with both hands high.
  - Put that foot down already turned out.
  - Fire the rear round kick straight away, with no extra step.
  - Put the kicking foot back where it came from.
safetyNote: Warm up first, and always let your standing foot turn. Kicking over a planted foot twists the knee.
technique:
  noun: counter
  pluralNoun: counters
  actions:
    - { kind: check, side: lead }
    - { kind: round_kick, side: rear }
criteria:
  - id: knee_height
    title: Full check first
    description: The checking knee comes up to hip height.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: knee_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: -0.27, good: -0.03, ideal: 0.18 }
    wording:
      target: Knee height
      good: Your knee came up to hip height
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      low:
        slight: Your knee stopped a little under hip height
        clear: Your knee stayed too low to block a body kick
        severe: Your foot barely left the floor
        tip: Block properly first. Lift the knee to your hip every time, however keen you are to kick.

  - id: check_guard
    title: Hands high to check
    description: Both hands stay at your face during the check.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: near, phase: peak }
    range:
      high: { ideal: 0.1, good: 0.4, faulty: 0.75 }
    wording:
      target: Guard height
      good: Your guard stayed high
      notVisible: We couldn’t see your hands. Film side-on in good light.
      high:
        slight: Your guard sat a little low
        clear: Your guard was down at chest height
        severe: Your guard was below your chest
        tip: Keep your hands high in the check. Let your shin take the kick, and never reach down for it.

  - id: timing
    title: Instant answer
    description: The kick leaves as soon as the checking foot lands.
    category: recovery
    weight: 1.5
    passThreshold: 60
    measurement: { metric: peak_interval_ms, actionIndex: 1 }
    range:
      high: { ideal: 650, good: 1000, faulty: 1700 }
    wording:
      target: Foot down, kick back
      good: Your kick came straight after the check
      notVisible: We couldn’t see that leg clearly. Film side-on in good light, in shorts if you can.
      high:
        slight: Your kick came a little late
        clear: You waited too long after the check
        severe: Your check and kick were two separate moves
        tip: Foot down, kick back. Use the landing of the check as the step for your kick.

  - id: hip_turn
    title: Hip turns over
    description: The kicking hip rolls over and leads the leg.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: hip_rotation_ratio, limb: strike, phase: peak, statistic: max, actionIndex: 1 }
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

  - id: kick_guard
    title: Lead hand covers
    description: One arm swings. The lead hand stays up to cover your face.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak, actionIndex: 1 }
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
    measurement: { metric: stance_return_error, limb: strike, phase: reset, statistic: min, actionIndex: 1 }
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
