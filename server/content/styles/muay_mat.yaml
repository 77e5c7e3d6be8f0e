order: 1
name: Muay Mat
nickname: The puncher
description: Heavy hands, backed by low kicks.
color: '#7A2E1A'
emphasisTags: [Punches, Power]
