pt-lisbon-zone-1:
  basis: Avenida da Liberdade and the Baixa
  accuracy_m: 600
  rings:
    - 38.7245 -9.151, 38.7255 -9.146, 38.7190 -9.141, 38.7150 -9.136, 38.7085 -9.133, 38.7060 -9.138, 38.7060 -9.144, 38.7140 -9.144, 38.7190 -9.150
pt-lisbon-zone-2:
  basis: South of Avenida de Ceuta, the Eixo Norte-Sul and Avenida dos Estados Unidos da América
  accuracy_m: 800
  rings:
    - 38.745 -9.168, 38.748 -9.150, 38.750 -9.132, 38.748 -9.115, 38.742 -9.101, 38.727 -9.110, 38.713 -9.122, 38.706 -9.136, 38.704 -9.155, 38.702 -9.175, 38.715 -9.176, 38.730 -9.173
