fr-paris:
  basis: Inside the A86 motorway, and the communes that it crosses
  accuracy_m: 3000
  communes:
    country: FR
    intercommunalities: [Métropole du Grand Paris]
    names:
      [
        Rueil-Malmaison,
        Nanterre,
        Colombes,
        Gennevilliers,
        Villeneuve-la-Garenne,
        Saint-Denis,
        La Courneuve,
        Drancy,
        Bobigny,
        Bondy,
        Noisy-le-Sec,
        Rosny-sous-Bois,
        Fontenay-sous-Bois,
        Nogent-sur-Marne,
        Champigny-sur-Marne,
        Joinville-le-Pont,
        Maisons-Alfort,
        Créteil,
        Choisy-le-Roi,
        Thiais,
        Rungis,
        Fresnes,
        Antony,
        Châtenay-Malabry,
        Clamart,
      ]
  rings:
    - 48.9370 2.2900, 48.9360 2.3200, 48.9230 2.3400, 48.9190 2.3600, 48.9240 2.3850, 48.9270 2.4100, 48.9170 2.4350, 48.9060 2.4600, 48.8950 2.4720, 48.8800 2.4790, 48.8620 2.4830, 48.8480 2.4900, 48.8320 2.4900, 48.8250 2.4730, 48.8160 2.4560, 48.8020 2.4530, 48.7880 2.4430, 48.7740 2.4400, 48.7760 2.4150, 48.7700 2.3950, 48.7560 2.3780, 48.7560 2.3450, 48.7590 2.3200, 48.7610 2.2950, 48.7580 2.2700, 48.7720 2.2450, 48.7800 2.2200, 48.7850 2.1800, 48.8050 2.1650, 48.8280 2.1500, 48.8550 2.1520, 48.8750 2.1580, 48.8900 2.1730, 48.9020 2.1970, 48.9170 2.2200, 48.9290 2.2450, 48.9360 2.2680
fr-lille:
  basis: The 95 communes of the Métropole Européenne de Lille
  accuracy_m: 2200
  communes: { country: FR, intercommunalities: [Métropole Européenne de Lille] }
fr-lyon:
  basis: Lyon, Caluire-et-Cuire, the area inside the boulevard périphérique, the M6 and the M7
  accuracy_m: 1300
  rings:
    - 45.8080 4.8380, 45.8170 4.8480, 45.8120 4.8680, 45.8030 4.8830, 45.7880 4.8800, 45.7860 4.9000, 45.7730 4.9100, 45.7580 4.9180, 45.7440 4.9080, 45.7300 4.8970, 45.7200 4.8800, 45.7190 4.8550, 45.7150 4.8400, 45.7190 4.8230, 45.7320 4.8150, 45.7470 4.8130, 45.7500 4.7950, 45.7480 4.7750, 45.7600 4.7800, 45.7720 4.7870, 45.7890 4.7850, 45.7920 4.8060, 45.8030 4.8220
  roads:
    - half_width_m: 200
      line: 45.772 4.790, 45.786 4.783, 45.800 4.777, 45.815 4.766, 45.825 4.760
    - half_width_m: 200
      line: 45.728 4.818, 45.715 4.822, 45.700 4.832
fr-marseille:
  basis: Inside the boulevards from Euroméditerranée to the Prado
  accuracy_m: 1300
  rings:
    - 43.322 5.363, 43.322 5.374, 43.316 5.385, 43.311 5.397, 43.301 5.402, 43.291 5.400, 43.283 5.400, 43.273 5.393, 43.266 5.381, 43.261 5.372, 43.272 5.361, 43.280 5.349, 43.290 5.351, 43.296 5.360, 43.308 5.364
fr-toulouse:
  basis: Inside the ring road, and the west up to the A624
  accuracy_m: 1500
  rings:
    - 43.647 1.430, 43.652 1.455, 43.640 1.475, 43.622 1.483, 43.603 1.492, 43.585 1.497, 43.568 1.493, 43.556 1.487, 43.570 1.463, 43.572 1.440, 43.568 1.420, 43.555 1.400, 43.565 1.375, 43.583 1.362, 43.602 1.368, 43.606 1.395, 43.618 1.410, 43.633 1.420
fr-reims:
  basis: The centre and the Voie Taittinger
  accuracy_m: 2300
  rings:
    - 49.263 4.030, 49.260 4.040, 49.253 4.044, 49.245 4.048, 49.239 4.042, 49.244 4.031, 49.250 4.022, 49.256 4.017, 49.259 4.023
  roads:
    - half_width_m: 100
      line: 49.255 4.002, 49.252 4.018, 49.245 4.028, 49.237 4.039, 49.229 4.050
fr-nice:
  basis: The centre and the Promenade des Anglais
  accuracy_m: 1300
  rings:
    - 43.705 7.260, 43.708 7.270, 43.706 7.280, 43.700 7.280, 43.695 7.277, 43.695 7.265, 43.693 7.252, 43.691 7.246, 43.697 7.246, 43.701 7.253
  roads:
    - half_width_m: 100
      line: 43.695 7.256, 43.6915 7.247, 43.684 7.236, 43.677 7.229, 43.670 7.219, 43.666 7.208
fr-saint-etienne:
  basis: The urban parts of 25 communes along the N88, the A47 and the A72
  accuracy_m: 2400
  rings:
    - 45.548 4.265, 45.548 4.305, 45.520 4.322, 45.498 4.350, 45.495 4.395, 45.495 4.450, 45.475 4.465, 45.490 4.505, 45.503 4.550, 45.525 4.590, 45.545 4.630, 45.535 4.648, 45.512 4.610, 45.490 4.570, 45.470 4.540, 45.455 4.500, 45.440 4.450, 45.415 4.425, 45.400 4.385, 45.385 4.335, 45.372 4.290, 45.382 4.250, 45.405 4.250, 45.408 4.300, 45.435 4.305, 45.455 4.325, 45.478 4.335, 45.500 4.298, 45.520 4.250
fr-clermont-ferrand:
  basis: The 21 communes of Clermont Auvergne Métropole
  accuracy_m: 4000
  communes: { country: FR, intercommunalities: [Clermont Auvergne Métropole] }
fr-bordeaux:
  basis: Inside the ring road
  accuracy_m: 900
  rings:
    - 44.888 -0.610, 44.888 -0.575, 44.882 -0.545, 44.880 -0.515, 44.868 -0.498, 44.848 -0.500, 44.828 -0.513, 44.813 -0.527, 44.795 -0.533, 44.783 -0.552, 44.778 -0.580, 44.786 -0.610, 44.788 -0.640, 44.798 -0.665, 44.818 -0.677, 44.840 -0.677, 44.862 -0.668, 44.877 -0.643
fr-nantes:
  basis: Inside the ring road
  accuracy_m: 3300
  rings:
    - 47.268 -1.585, 47.258 -1.562, 47.255 -1.535, 47.255 -1.510, 47.243 -1.492, 47.230 -1.475, 47.210 -1.468, 47.190 -1.478, 47.175 -1.500, 47.162 -1.530, 47.160 -1.560, 47.167 -1.590, 47.180 -1.610, 47.197 -1.617, 47.213 -1.625, 47.230 -1.628, 47.248 -1.620, 47.260 -1.603
fr-rennes:
  basis: Inside the ring road
  accuracy_m: 2600
  rings:
    - 48.138 -1.700, 48.143 -1.675, 48.146 -1.645, 48.140 -1.615, 48.125 -1.590, 48.108 -1.600, 48.098 -1.620, 48.087 -1.638, 48.082 -1.660, 48.083 -1.685, 48.090 -1.705, 48.103 -1.717, 48.118 -1.718, 48.130 -1.713
fr-dijon:
  basis: Inside the ring road
  accuracy_m: 1700
  rings:
    - 47.362 5.030, 47.360 5.058, 47.348 5.078, 47.330 5.087, 47.312 5.085, 47.298 5.068, 47.288 5.045, 47.290 5.018, 47.305 5.000, 47.325 4.995, 47.342 5.000, 47.353 5.012
fr-angers:
  basis: The built-up city
  accuracy_m: 1700
  rings:
    - 47.492 -0.570, 47.490 -0.545, 47.487 -0.520, 47.473 -0.510, 47.458 -0.515, 47.448 -0.535, 47.450 -0.560, 47.461 -0.575, 47.466 -0.595, 47.480 -0.595
fr-annecy:
  basis: The central agglomeration
  accuracy_m: 1900
  rings:
    - 45.935 6.115, 45.932 6.140, 45.925 6.160, 45.910 6.160, 45.903 6.148, 45.901 6.133, 45.890 6.135, 45.885 6.115, 45.884 6.095, 45.898 6.090, 45.915 6.092, 45.926 6.100
fr-annemasse:
  basis: The urban part of the agglomeration
  accuracy_m: 1500
  rings:
    - 46.215 6.245, 46.218 6.275, 46.208 6.300, 46.190 6.305, 46.175 6.285, 46.173 6.255, 46.177 6.225, 46.174 6.198, 46.185 6.190, 46.194 6.208, 46.204 6.226
fr-caen:
  basis: Inside the ring road
  accuracy_m: 2900
  rings:
    - 49.203 -0.385, 49.205 -0.360, 49.198 -0.338, 49.185 -0.327, 49.172 -0.308, 49.158 -0.302, 49.148 -0.325, 49.140 -0.350, 49.141 -0.380, 49.152 -0.410, 49.168 -0.425, 49.185 -0.415, 49.196 -0.402
fr-le-havre:
  basis: Le Havre and Sainte-Adresse without the port
  accuracy_m: 1200
  rings:
    - 49.535 0.085, 49.535 0.120, 49.530 0.155, 49.520 0.185, 49.503 0.185, 49.492 0.165, 49.488 0.135, 49.484 0.110, 49.495 0.093, 49.505 0.070, 49.520 0.070
fr-pau:
  basis: Inside the ring road
  accuracy_m: 2200
  rings:
    - 43.325 -0.385, 43.325 -0.355, 43.319 -0.330, 43.303 -0.325, 43.291 -0.340, 43.290 -0.365, 43.296 -0.385, 43.305 -0.400, 43.317 -0.400
fr-grenoble:
  basis: The communes of the zone for goods vehicles
  accuracy_m: 2600
  communes:
    country: FR
    intercommunalities: [Grenoble-Alpes-Métropole]
    names:
      [
        Bresson,
        Champagnier,
        Champ-sur-Drac,
        Claix,
        Corenc,
        Échirolles,
        Eybens,
        Gières,
        Grenoble,
        Jarrie,
        La Tronche,
        Le Pont-de-Claix,
        Meylan,
        Montchaboud,
        Noyarey,
        Poisat,
        Quaix-en-Chartreuse,
        Saint-Égrève,
        Saint-Martin-d'Hères,
        Saint-Martin-le-Vinoux,
        Sassenage,
        Seyssinet-Pariset,
        Seyssins,
        Varces-Allières-et-Risset,
        Venon,
        Veurey-Voroize,
        Fontaine,
      ]
fr-montpellier:
  basis: The 31 communes of Montpellier Méditerranée Métropole
  accuracy_m: 4000
  communes: { country: FR, intercommunalities: [Montpellier Méditerranée Métropole] }
fr-strasbourg:
  basis: The 33 communes of the Eurométropole de Strasbourg
  accuracy_m: 3000
  communes: { country: FR, intercommunalities: [Eurométropole de Strasbourg] }
fr-rouen:
  basis: Rouen and 12 neighbouring communes
  accuracy_m: 2500
  communes:
    country: FR
    intercommunalities: [Métropole Rouen Normandie]
    names:
      [
        Rouen,
        Amfreville-la-Mi-Voie,
        Bihorel,
        Bois-Guillaume,
        Bonsecours,
        Darnétal,
        Déville-lès-Rouen,
        Le Grand-Quevilly,
        Le Mesnil-Esnard,
        Le Petit-Quevilly,
        Notre-Dame-de-Bondeville,
        Saint-Léger-du-Bourg-Denis,
        Sotteville-lès-Rouen,
      ]
fr-nancy:
  basis: The 20 communes of the Métropole du Grand Nancy
  accuracy_m: 2600
  communes: { country: FR, intercommunalities: [Métropole du Grand Nancy] }
fr-arve-valley:
  basis: The 41 communes of the Arve valley
  accuracy_m: 8000
  rings:
    - 46.125 6.255, 46.130 6.330, 46.135 6.385, 46.110 6.440, 46.108 6.520, 46.100 6.590, 46.070 6.640, 46.040 6.690, 46.000 6.740, 45.995 6.820, 46.045 6.870, 46.060 6.930, 46.030 6.965, 45.995 7.015, 45.925 7.040, 45.865 6.990, 45.835 6.870, 45.780 6.800, 45.735 6.760, 45.765 6.680, 45.800 6.600, 45.825 6.545, 45.880 6.555, 45.935 6.535, 45.975 6.490, 45.990 6.440, 45.965 6.385, 45.975 6.330, 46.025 6.295, 46.045 6.245, 46.085 6.230
fr-nimes:
  basis: The commune of Nîmes
  accuracy_m: 4000
  rings:
    - 43.915 4.310, 43.915 4.365, 43.890 4.400, 43.865 4.415, 43.845 4.415, 43.825 4.440, 43.805 4.420, 43.803 4.375, 43.770 4.390, 43.745 4.405, 43.745 4.360, 43.765 4.335, 43.800 4.320, 43.820 4.295, 43.840 4.270, 43.860 4.240, 43.885 4.255, 43.895 4.285
