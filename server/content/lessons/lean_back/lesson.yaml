order: 23
title: Lean back
category: defence
difficulty: 3
requiredXp: 1100
baseXp: 250
styleWeights: { muay_femur: 1.2, muay_kiao: 1.5 }
cameraSide: rear
introduction: Let a high kick sail past your face, then spring back while they are still turning.
steps:
  - Slide your rear foot back a little.
  - Lean from the hips onto your rear leg, with your chin down.
  - Keep one hand by your chin and your eyes on them.
  - Spring straight back to your stance.
safetyNote: Check that the floor behind you is clear, and keep the lean small if you have back trouble.
technique:
  noun: lean
  pluralNoun: leans
  actions:
    - { kind: lean_back }
criteria:
  - id: head_retreat
    title: Head out of range
    description: Your head moves well back, out of the kick’s path.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: head_retreat, phase: peak, statistic: max }
    range:
      low: { faulty: 0.2, good: 0.55, ideal: 0.95 }
    wording:
      target: Out of range
      good: Your head moved right out of range
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: Your head only just left the kick’s path
        clear: Your head stayed in range
        severe: Your head barely moved
        tip: Take your head right out of reach. Shift your weight onto your rear leg as you lean.

  - id: posture
    title: Lean from the hips
    description: Your whole upper body tilts back over your rear leg.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -65, good: -45, ideal: -34 }
      high: { ideal: -27, good: -18, faulty: -5 }
    wording:
      target: Lean range
      good: You leaned from the hips, under control
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned a little too far
        clear: You leaned too far to recover quickly
        severe: You bent right over backward
        tip: Lean less. The kick only has to miss by a hand’s width.
      high:
        slight: Your lean was a little shallow
        clear: Your body stayed almost upright
        severe: You moved only your neck
        tip: Lean from the hips. Keep your chin down and tilt your whole upper body back.

  - id: stance
    title: Wide base
    description: The rear foot slides out to hold the lean.
    category: stance
    weight: 1
    passThreshold: 60
    measurement: { metric: stance_width, phase: peak }
    range:
      low: { faulty: 0.1, good: 0.35, ideal: 0.62 }
      high: { ideal: 0.82, good: 1.05, faulty: 1.3 }
    wording:
      target: Stance length
      good: Your feet gave you a solid base
      notVisible: We couldn’t see your feet clearly. Film side-on in good light, with the floor in frame.
      low:
        slight: Your feet were a little close for the lean
        clear: Your feet were too close to hold the lean
        severe: Your feet were side by side
        tip: Slide your rear foot out. Give your weight somewhere to go before you lean.
      high:
        slight: Your base was a little long
        clear: Your feet were too far apart to spring back
        severe: Your feet were spread into a lunge
        tip: Take a smaller step back. Half a foot’s length is enough.

  - id: guard
    title: One hand covers
    description: At least one hand stays by your chin.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: higher, phase: peak }
    range:
      high: { ideal: 0.15, good: 0.55, faulty: 0.9 }
    wording:
      target: Guard height
      good: You kept one hand high
      notVisible: We couldn’t see your covering hand. Film with that hand nearest the phone.
      high:
        slight: Your covering hand sat a little low
        clear: Your covering hand dropped to chest height
        severe: Your covering hand fell below your chest
        tip: Keep one hand by your chin. Only the other arm may drop for balance.

  - id: retraction
    title: Spring back
    description: You spring back upright, ready to answer.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: retraction_time_ms }
    range:
      high: { ideal: 300, good: 700, faulty: 1300 }
    wording:
      target: On the way back
      good: You sprang straight back
      notVisible: We couldn’t see you come back. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: You were a little slow coming back up
        clear: You stayed leaning back too long
        severe: You hung back for well over a second
        tip: Spring back. Push off your rear foot as soon as the kick has passed.
