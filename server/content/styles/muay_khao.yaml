order: 3
name: Muay Khao
nickname: The knee fighter
description: Closes in and drives the knees.
color: '#1B4D42'
emphasisTags: [Knees, Clinch]
