order: 5
name: Muay Femur
nickname: The technician
description: The right weapon at the right moment.
color: '#6B5314'
emphasisTags: [Timing, Teep]
