import type { StarterSheet } from './starter-sheet';

export const DANGEROUS_GOODS_SHEETS = {
  'transport-documents': {
    reference: 'ADR 8.1.2',
    tags: ['ADR'],
    en: {
      title: 'Documents in the cab',
      body: 'Emergency services rely on these papers to know what is on board and what to do.\n\n## How to check\n- The **written instructions** are within reach, in a language that the driver understands.\n- The **transport document**, if already issued, gives the UN number, name and packing group of every dangerous item.\n- Each crew member has **photo ID**.',
      refuseWhen:
        'The written instructions are missing, or the driver cannot read them\nA dangerous item is missing from the transport document\nA crew member has no photo ID',
    },
    fr: {
      title: 'Documents de bord',
      body: 'Les secours s’appuient sur ces documents pour savoir ce qui est à bord et comment agir.\n\n## Comment contrôler\n- Les **consignes écrites** sont à portée de main, dans une langue comprise du conducteur.\n- Le **document de transport**, s’il est déjà établi, indique le numéro ONU, la désignation et le groupe d’emballage de chaque marchandise dangereuse.\n- Chaque membre d’équipage a une **pièce d’identité avec photo**.',
      refuseWhen:
        'Les consignes écrites manquent, ou le conducteur ne peut pas les lire\nUne marchandise dangereuse manque sur le document de transport\nUn membre d’équipage n’a pas de pièce d’identité avec photo',
    },
  },
  'driver-certificate': {
    reference: 'ADR 8.2.1',
    tags: ['ADR'],
    en: {
      title: 'Driver’s ADR certificate',
      body: 'The certificate lasts **five years**. Tanks, class 1 and class 7 each need their own specialisation.\n\n## How to check\n- Ask for the card itself and compare its photo with the driver.\n- Read the expiry date.\n- Check that it lists the class to be loaded, and tanks for a tanker.',
      refuseWhen:
        'The driver cannot show the certificate\nIt has expired or belongs to someone else\nIt does not cover this class, or tanks',
    },
    fr: {
      title: 'Certificat ADR du conducteur',
      body: 'Le certificat est valable **cinq ans**. Les citernes, la classe 1 et la classe 7 exigent chacune une spécialisation.\n\n## Comment contrôler\n- Demandez la carte elle-même et comparez la photo au conducteur.\n- Lisez la date d’expiration.\n- Vérifiez qu’elle mentionne la classe à charger, et les citernes le cas échéant.',
      refuseWhen:
        'Le conducteur ne peut pas présenter le certificat\nIl est expiré ou appartient à une autre personne\nIl ne couvre pas cette classe, ou les citernes',
    },
  },
  'vehicle-approval': {
    reference: 'ADR 9.1.3',
    tags: ['ADR'],
    en: {
      title: 'Vehicle approval certificate',
      body: 'A tractor and its trailer are two vehicles: **each needs its own certificate**, valid for a year at most.\n\n## How to check\n- Match the plate on the certificate to the vehicle.\n- Read the latest validity date.\n- Check the approval type. Flammable gases, and most liquids with a flash point up to 60 °C, need **FL**.',
      refuseWhen:
        'A certificate is missing or has expired\nIt was issued for another vehicle\nThe approval type does not allow the product',
    },
    fr: {
      title: 'Certificat d’agrément du véhicule',
      body: 'Un tracteur et sa remorque sont deux véhicules : **chacun a son certificat**, valable un an au plus.\n\n## Comment contrôler\n- Comparez l’immatriculation du certificat à celle du véhicule.\n- Lisez la dernière date de validité.\n- Vérifiez le type d’agrément. Les gaz inflammables et la plupart des liquides de point d’éclair jusqu’à 60 °C exigent le type **FL**.',
      refuseWhen:
        'Un certificat manque ou est expiré\nIl a été délivré pour un autre véhicule\nLe type d’agrément n’autorise pas le produit',
    },
  },
  placards: {
    reference: 'ADR 5.3',
    tags: ['ADR'],
    en: {
      title: 'Placards and orange plates',
      body: 'They tell rescuers from a distance what the vehicle carries.\n\n## How to check\n- Look for **orange plates** at the front and the rear.\n- On a tank, look for **placards** on both sides and the rear.\n- Compare the numbers and class with the product to be loaded.',
      refuseWhen:
        'A plate or placard is missing\nIt shows another product or class\nDirt, fading or damage makes it unreadable',
    },
    fr: {
      title: 'Plaques-étiquettes et panneaux orange',
      body: 'Ils indiquent de loin aux secours ce que transporte le véhicule.\n\n## Comment contrôler\n- Repérez les **panneaux orange** à l’avant et à l’arrière.\n- Sur une citerne, repérez les **plaques-étiquettes** des deux côtés et à l’arrière.\n- Comparez les numéros et la classe au produit à charger.',
      refuseWhen:
        'Un panneau ou une plaque-étiquette manque\nIl indique un autre produit ou une autre classe\nLa saleté, la décoloration ou un dommage le rend illisible',
    },
    diagrams: [
      {
        name: 'placards-complete',
        verdict: 'acceptable',
        caption: {
          en: 'Placard and plate, clean and matching the load',
          fr: 'Plaque et panneau propres, conformes au chargement',
        },
      },
      {
        name: 'placards-missing',
        verdict: 'notAcceptable',
        caption: {
          en: 'Placard missing, numbers hidden by mud',
          fr: 'Plaque absente, numéros masqués par la boue',
        },
      },
    ],
  },
  extinguishers: {
    reference: 'ADR 8.1.4',
    tags: ['ADR'],
    en: {
      title: 'Fire extinguishers',
      body: 'A dangerous-goods unit carries **at least two**, one of 2 kg or more for the cab or engine. The total of powder follows its maximum permitted mass, whatever today’s load:\n\n- up to 3.5 t: **4 kg**\n- over 3.5 t, up to 7.5 t: **8 kg**, with one of 6 kg\n- over 7.5 t: **12 kg**, with one of 6 kg\n\n## How to check\n- The gauge, if there is one, reads in the green.\n- The seal is unbroken, and the month of the next inspection has not passed.\n- Each one is fixed in place, easy to reach and sheltered from the weather.',
      refuseWhen:
        'There are too few, or the total is too small\nA gauge reads empty or a seal is broken\nThe inspection date has passed or cannot be read',
    },
    fr: {
      title: 'Extincteurs',
      body: 'Une unité de marchandises dangereuses en porte **au moins deux**, dont un de 2 kg ou plus pour la cabine ou le moteur. Le total de poudre dépend de sa masse maximale admissible, quel que soit le chargement du jour :\n\n- jusqu’à 3,5 t : **4 kg**\n- plus de 3,5 t, jusqu’à 7,5 t : **8 kg**, dont un de 6 kg\n- plus de 7,5 t : **12 kg**, dont un de 6 kg\n\n## Comment contrôler\n- Le manomètre, s’il y en a un, est dans le vert.\n- Le plombage est intact et le mois du prochain contrôle n’est pas dépassé.\n- Chacun est fixé, facile d’accès et à l’abri des intempéries.',
      refuseWhen:
        'Il en manque, ou le total est insuffisant\nUn manomètre est à zéro ou un plombage est rompu\nLa date de contrôle est dépassée ou illisible',
    },
    diagrams: [
      {
        name: 'gauge-charged',
        verdict: 'acceptable',
        caption: { en: 'Needle in the green', fr: 'Aiguille dans le vert' },
      },
      {
        name: 'gauge-empty',
        verdict: 'notAcceptable',
        caption: { en: 'Needle in the red: no pressure', fr: 'Aiguille dans le rouge : plus de pression' },
      },
    ],
  },
  'adr-equipment': {
    reference: 'ADR 8.1.5',
    tags: ['ADR'],
    en: {
      title: 'Safety equipment on board',
      body: 'Ask the driver to show each item. Some depend on the load’s hazard labels.\n\n## How to check\n- **Each vehicle:** a wheel chock that suits its mass and wheels.\n- **The unit:** two free-standing warning signs, and eye wash except for explosives and gases.\n- **Each crew member:** a high-visibility vest, a non-sparking torch, gloves and eye protection.\n- **Labels 2.3 and 6.1:** an escape mask for each crew member.\n- **Labels 3, 4.1, 4.3, 8 and 9:** a shovel, a drain cover and a collecting container.',
      refuseWhen: 'A required item is missing\nAn item is broken or out of date',
    },
    fr: {
      title: 'Équipements de sécurité à bord',
      body: 'Demandez au conducteur de montrer chaque élément. Certains dépendent des étiquettes de danger du chargement.\n\n## Comment contrôler\n- **Par véhicule :** une cale adaptée à sa masse et à ses roues.\n- **Par unité :** deux signaux d’avertissement autoporteurs, et du rince-œil sauf pour les explosifs et les gaz.\n- **Par membre d’équipage :** un gilet haute visibilité, une lampe anti-étincelles, des gants et une protection des yeux.\n- **Étiquettes 2.3 et 6.1 :** un masque d’évacuation par membre d’équipage.\n- **Étiquettes 3, 4.1, 4.3, 8 et 9 :** une pelle, une protection de plaque d’égout et un réservoir collecteur.',
      refuseWhen: 'Un élément obligatoire manque\nUn élément est hors d’usage ou périmé',
    },
  },
  'ignition-sources': {
    reference: 'ADR 8.3',
    tags: ['ADR'],
    en: {
      title: 'Sources of ignition',
      body: 'One spark is enough to light the vapour at a loading bay. The rule on electrical devices **covers your own tablet too**.\n\n## How to check\n- Nobody smokes or vapes, in the cab or outside.\n- The battery master switch works, and the wiring is not chafed.\n- Devices that are not certified for the zone are off and put away.',
      refuseWhen:
        'There is smoking or a naked flame\nThe master switch does not cut the power\nWiring is bare, or an uncertified device is in use',
    },
    fr: {
      title: 'Sources d’inflammation',
      body: 'Une étincelle suffit à enflammer les vapeurs au poste de chargement. La règle sur les appareils électriques **vaut aussi pour votre tablette**.\n\n## Comment contrôler\n- Personne ne fume ni ne vapote, en cabine comme dehors.\n- Le coupe-batterie fonctionne et les câbles ne sont pas usés.\n- Les appareils non certifiés pour la zone sont éteints et rangés.',
      refuseWhen:
        'Quelqu’un fume, ou il y a une flamme nue\nLe coupe-batterie ne coupe pas le courant\nUn câble est à nu, ou un appareil non certifié est utilisé',
    },
  },
} satisfies Record<string, StarterSheet>;
